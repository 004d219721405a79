import {Anchor, Box, Flex, Stack} from '@mantine/core';
import {techPackRoutes} from '@seamlane/contract/tech-packs';
import {useTranslation} from 'react-i18next';
import {Link, useParams} from 'react-router';
import {useRouteQuery} from '../../api/hooks';
import {Page, Section} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {AcknowledgementList} from './AcknowledgementList';
import {DraftEditor} from './DraftEditor';
import {VersionList} from './VersionList';

export function TechPackPage() {
  const {t} = useTranslation('techPack');
  const {orderId = ''} = useParams();
  const statusQuery = useRouteQuery(techPackRoutes.getTechPackStatus, {params: {orderId}});
  const draftQuery = useRouteQuery(techPackRoutes.getTechPackDraft, {params: {orderId}});
  const order = statusQuery.data;

  return (
    <Page
      title={t('title')}
      description={
        order && (
          <Anchor
            component={Link}
            to={`/orders/${orderId}`}
            size="sm">{`${order.reference} · ${order.title}`}</Anchor>
        )
      }>
      <QueryView query={statusQuery}>
        {status => (
          <Flex gap="md" direction={{base: 'column', lg: 'row'}}>
            <Box flex={1} miw={0}>
              <QueryView query={draftQuery}>
                {draft => (
                  <DraftEditor
                    key={orderId}
                    orderId={orderId}
                    status={status}
                    serverDraft={draft}
                  />
                )}
              </QueryView>
            </Box>
            <Stack w={{lg: 280}}>
              {status.suppliers.length > 0 && (
                <Section title={t('acknowledgements')}>
                  <AcknowledgementList status={status} />
                </Section>
              )}
              <Section title={t('versions')}>
                <VersionList
                  orderId={orderId}
                  reference={status.reference}
                  versions={status.versions}
                />
              </Section>
            </Stack>
          </Flex>
        )}
      </QueryView>
    </Page>
  );
}
