import {Box, Button, Card, Checkbox, Flex, Stack} from '@mantine/core';
import {attentionKindSchema, attentionRoutes} from '@seamlane/contract/attention';
import {IconChecks} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {useRouteQuery} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {Pager} from '../../components/list/Pager';
import {useListParams} from '../../components/list/useListParams';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {AttentionList} from './AttentionList';
import {KindFilter} from './KindFilter';

function EmptyList({isFiltered}: {isFiltered: boolean}) {
  const {t} = useTranslation('attention');
  return (
    <Card>
      <EmptyState icon={IconChecks} message={t(isFiltered ? 'emptyFiltered' : 'empty')}>
        <Button variant="light" component={Link} to={isFiltered ? '/' : '/orders'}>
          {t(isFiltered ? 'showAll' : 'openOrders')}
        </Button>
      </EmptyState>
    </Card>
  );
}

export function AttentionPage() {
  const {t} = useTranslation(['attention', 'common', 'orders']);
  const {params, updateParams} = useListParams();
  const query = {
    kind: attentionKindSchema.safeParse(params.kind).data,
    mine: params.mine === 'true',
    cursor: params.cursor,
  };
  const attentionQuery = useRouteQuery(
    attentionRoutes.listAttentionItems,
    {query},
    {keepsPreviousData: true},
  );

  return (
    <Page
      title={t('common:attention')}
      description={t('description')}
      actions={
        <Checkbox
          mt="sm"
          label={t('orders:mine')}
          checked={query.mine}
          onChange={event => updateParams({mine: event.target.checked ? 'true' : null})}
        />
      }>
      <QueryView query={attentionQuery}>
        {({items, counts, nextCursor}) => (
          <Flex gap="md" direction={{base: 'column', sm: 'row'}}>
            <Box w={{sm: 250}}>
              <KindFilter
                counts={counts}
                selectedKind={query.kind}
                onSelect={kind => updateParams({kind})}
              />
            </Box>
            <Stack flex={1} miw={0}>
              {items.length > 0 ? (
                <AttentionList items={items} />
              ) : (
                <EmptyList isFiltered={Object.values(query).some(Boolean)} />
              )}
              <Pager nextCursor={nextCursor} />
            </Stack>
          </Flex>
        )}
      </QueryView>
    </Page>
  );
}
