import {Badge, Button} from '@mantine/core';
import {techPackRoutes} from '@seamlane/contract/tech-packs';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {useRouteQuery} from '../../api/hooks';
import {Section} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {AcknowledgementList} from './AcknowledgementList';
import {VersionList} from './VersionList';

/** A card with an order's latest version, who has acknowledged it, and a link to the editor. */
export function TechPackSummary({orderId}: {orderId: string}) {
  const {t} = useTranslation('techPack');
  const statusQuery = useRouteQuery(techPackRoutes.getTechPackStatus, {params: {orderId}});
  return (
    <Section
      title={t('title')}
      actions={
        statusQuery.data?.hasUnpublishedChanges && (
          <Badge color="warning">{t('unpublishedChanges')}</Badge>
        )
      }>
      <QueryView query={statusQuery}>
        {status => {
          const hasContent = status.versions.length > 0 || status.hasUnpublishedChanges;
          return (
            <>
              <VersionList
                orderId={orderId}
                reference={status.reference}
                versions={status.versions.slice(0, 1)}
              />
              {status.suppliers.length > 0 && <AcknowledgementList status={status} />}
              {(hasContent || status.isEditable) && (
                <Button component={Link} to={`/orders/${orderId}/tech-pack`} variant="light">
                  {t(hasContent ? 'open' : 'create')}
                </Button>
              )}
            </>
          );
        }}
      </QueryView>
    </Section>
  );
}
