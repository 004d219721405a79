import {applicationRoutes, REVIEW_STATUSES} from '@seamlane/contract/applications';
import {IconUserCheck} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/list/PagedList';
import {useListParams} from '../../components/list/useListParams';
import {Page} from '../../components/Page';
import {ViewTabs} from '../../components/ViewTabs';
import {ApplicationTable} from './ApplicationTable';

export function ApplicationsPage() {
  const {t} = useTranslation(['applications', 'common', 'labels']);
  const {params, updateParams} = useListParams();
  const status = REVIEW_STATUSES.find(value => value === params.status) ?? 'pending_review';
  const applicationsQuery = useRouteQuery(applicationRoutes.listApplications, {
    query: {status, cursor: params.cursor},
  });

  return (
    <Page title={t('common:applications')} description={t('queueDescription')}>
      <ViewTabs
        value={status}
        options={REVIEW_STATUSES.map(value => ({
          value,
          label: t(`labels:businessStatus.${value}`),
        }))}
        onChange={value => updateParams({status: value})}>
        <PagedList
          query={applicationsQuery}
          emptyState={<EmptyState icon={IconUserCheck} message={t(`empty.${status}`)} />}>
          {applications => <ApplicationTable applications={applications} />}
        </PagedList>
      </ViewTabs>
    </Page>
  );
}
