import {Box, Button, Card, Flex, Stack} from '@mantine/core';
import {attentionKindSchema, attentionRoutes} from '@seamlane/contract/attention';
import {IconChecks} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {useRouteQuery} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {MineFilter} from '../../components/list/filters';
import {Pager} from '../../components/list/Pager';
import {useListParams} from '../../components/list/useListParams';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {AttentionList} from './AttentionList';
import {KindFilter} from './KindFilter';

function EmptyList({isFiltered}: {isFiltered: boolean}) {
  const {t} = useTranslation('attention');
  return (
    <Card padding={0}>
      <EmptyState icon={IconChecks} message={t(isFiltered ? 'emptyFiltered' : 'empty')}>
        <Button variant="light" component={Link} to={isFiltered ? '/' : '/orders'}>
          {t(isFiltered ? 'showAll' : 'openOrders')}
        </Button>
      </EmptyState>
    </Card>
  );
}

export function AttentionPage() {
  const {t} = useTranslation(['attention', 'common']);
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
    <Page title={t('common:attention')} description={t('description')} actions={<MineFilter />}>
      <QueryView query={attentionQuery}>
        {({items, counts, nextCursor}) => (
          <Flex gap="md" direction={{base: 'column', lg: 'row'}}>
            <Box w={{xs: 250}}>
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
