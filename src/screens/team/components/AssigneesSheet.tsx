import {useErrorText} from '@seamlane/client';
import type {Assignee} from '@seamlane/contract/team';
import {compact} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Checkbox} from '../../../components/form/Checkbox';
import {Column} from '../../../components/Layout';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {QueryView} from '../../../components/QueryView';
import {Sheet} from '../../../components/Sheet';
import {RowsSkeleton} from '../../../components/Skeleton';
import {useIsOnline} from '../../../context/connectivityContext';
import {useListAssigneesQuery, useSetAssignmentMutation} from '../../../services/teamApi';
import {InviteSheet} from './InviteSheet';

function AssigneeCheckbox({
  assignee,
  onChange,
}: {
  assignee: Assignee;
  onChange: (isAssigned: boolean) => void;
}) {
  const {t} = useTranslation('team');
  const isOnline = useIsOnline();
  const {name, email, inviteStatus, seesAllOrders, isAssigned} = assignee;
  const notes = compact([
    inviteStatus === 'invited' && t('notJoined'),
    seesAllOrders && t('seesAllOrders'),
  ]);
  return (
    <Checkbox
      label={name ?? email}
      detail={notes.join(' · ')}
      isChecked={isAssigned || seesAllOrders}
      disabled={seesAllOrders || !isOnline}
      onChange={onChange}
    />
  );
}

/** Lets the owner choose who follows an order. Each tick is saved at once. */
export function AssigneesSheet({threadId, onClose}: {threadId: string; onClose: () => void}) {
  const {t} = useTranslation(['team', 'common']);
  const {describeFailure} = useErrorText();
  const assignees = useListAssigneesQuery({params: {threadId}});
  const [setAssignment, {error}] = useSetAssignmentMutation();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Sheet
      icon="account-multiple-check-outline"
      title={t('assignTitle')}
      subtitle={t('assignSubtitle')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}>
      <OfflineNotice />
      {error && <Banner tone="danger" message={describeFailure(error)} />}
      <QueryView query={assignees} skeleton={<RowsSkeleton rowCount={2} />}>
        {({items}) => (
          <Column gap={4}>
            {items.length === 0 && (
              <EmptyState icon="account-group-outline" message={t('noMembers')} />
            )}
            {items.map(assignee => (
              <AssigneeCheckbox
                key={assignee.id}
                assignee={assignee}
                onChange={isAssigned =>
                  void setAssignment({
                    params: {threadId, memberId: assignee.id},
                    body: {isAssigned},
                  })
                }
              />
            ))}
            <Button
              variant="link"
              icon="account-plus-outline"
              label={t('invite')}
              onPress={() => setIsInviting(true)}
            />
          </Column>
        )}
      </QueryView>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Sheet>
  );
}
