import type {Member} from '@seamlane/contract/team';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {QueryView} from '../../components/QueryView';
import {LIST_QUERY_OPTIONS} from '../../services/api';
import {useListAssignableThreadsInfiniteQuery, useListMembersQuery} from '../../services/teamApi';
import {Screen} from '../layout/Screen';
import {AssignableThreadRow} from './components/AssignableThreadRow';
import {MemberSummary} from './components/MemberSummary';

function MemberDetails({member}: {member: Member}) {
  const {t} = useTranslation('team');
  const threads = useListAssignableThreadsInfiniteQuery({memberId: member.id}, LIST_QUERY_OPTIONS);

  return (
    <PagedList
      query={threads}
      keyExtractor={thread => thread.threadId}
      renderItem={({item}) => <AssignableThreadRow thread={item} member={member} />}
      ListHeaderComponent={<MemberSummary member={member} />}
      ListEmptyComponent={<EmptyState icon="clipboard-text-outline" message={t('noOrders')} />}
    />
  );
}

export function TeamMemberScreen({route}: ScreenProps<'TeamMember'>) {
  const {t} = useTranslation('team');
  const members = useListMembersQuery();
  return (
    <Screen title={t('member')}>
      <QueryView query={members}>
        {({items}) => {
          const member = items.find(item => item.id === route.params.memberId);
          return member ? (
            <MemberDetails member={member} />
          ) : (
            <EmptyState icon="account-off-outline" message={t('memberGone')} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
