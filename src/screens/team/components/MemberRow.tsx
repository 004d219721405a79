import type {Member} from '@seamlane/contract/team';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '../../../components/RowCard';
import {SwipeActions, type Action} from '../../../components/SwipeActions';
import {useOpenScreen} from '../../../hooks/useOpenScreen';
import {useResendInvitation} from '../useResendInvitation';
import {RemoveMemberSheet} from './RemoveMemberSheet';

export function MemberRow({member}: {member: Member}) {
  const {t} = useTranslation(['team', 'common']);
  const openScreen = useOpenScreen();
  const {resendInvitation} = useResendInvitation(member);
  const [isRemoving, setIsRemoving] = useState(false);
  const isInvited = member.inviteStatus === 'invited';
  const accessKey = member.seesAllOrders ? 'seesAllOrders' : 'seesAssignedOrders';
  const resendAction: Action = {
    label: t('resend'),
    icon: 'email-sync-outline',
    onPress: resendInvitation,
  };
  const removeAction: Action = {
    label: t('common:remove'),
    icon: 'account-remove-outline',
    tone: 'danger',
    onPress: () => setIsRemoving(true),
  };

  return (
    <>
      <SwipeActions actions={isInvited ? [resendAction, removeAction] : [removeAction]}>
        <RowCard
          icon={isInvited ? 'email-outline' : 'account-outline'}
          tone={isInvited ? 'warning' : 'primary'}
          title={member.name ?? member.email}
          titleLineCount={1}
          detail={t(isInvited ? 'notJoined' : accessKey)}
          onPress={() => openScreen('TeamMember', {memberId: member.id})}
        />
      </SwipeActions>
      {isRemoving && <RemoveMemberSheet member={member} onClose={() => setIsRemoving(false)} />}
    </>
  );
}
