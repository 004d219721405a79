import {Card, Group, SegmentedControl, Stack} from '@mantine/core';
import {applicationRoutes, REVIEW_STATUSES} from '@seamlane/contract/applications';
import {IconUserCheck} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {Pager} from '../../components/list/Pager';
import {useListParams} from '../../components/list/useListParams';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {ApplicationTable} from './ApplicationTable';

export function ApplicationsPage() {
  const {t} = useTranslation(['applications', 'common', 'labels']);
  const {params, updateParams} = useListParams();
  const status = REVIEW_STATUSES.find(value => value === params.status) ?? 'pending_review';
  const applications = useRouteQuery(applicationRoutes.listApplications, {
    query: {status, cursor: params.cursor},
  });

  return (
    <Page title={t('common:applications')} description={t('queueDescription')}>
      <Card>
        <Stack>
          <Group>
            <SegmentedControl
              aria-label={t('status')}
              value={status}
              data={REVIEW_STATUSES.map(value => ({
                value,
                label: t(`labels:businessStatus.${value}`),
              }))}
              onChange={value => updateParams({status: value})}
            />
          </Group>
          <QueryView query={applications}>
            {({items, nextCursor}) => (
              <>
                {items.length > 0 ? (
                  <ApplicationTable applications={items} />
                ) : (
                  <EmptyState icon={IconUserCheck} message={t(`empty.${status}`)} />
                )}
                <Pager nextCursor={nextCursor} />
              </>
            )}
          </QueryView>
        </Stack>
      </Card>
    </Page>
  );
}
