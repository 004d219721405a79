import type {Member} from '@seamlane/contract/team';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useRemoveMemberMutation} from '../../../services/teamApi';

interface RemoveMemberSheetProps {
  member: Member;
  onRemoved?: () => void;
  onClose: () => void;
}

export function RemoveMemberSheet({member, onRemoved, onClose}: RemoveMemberSheetProps) {
  const {t} = useTranslation(['team', 'common']);
  const [removeMember] = useRemoveMemberMutation();

  async function confirmRemoval() {
    await removeMember({params: {memberId: member.id}}).unwrap();
    onRemoved?.();
  }

  return (
    <ConfirmSheet
      icon="account-remove-outline"
      title={t(`removeTitle.${member.inviteStatus}`)}
      message={t(`removeMessage.${member.inviteStatus}`, {name: member.name ?? member.email})}
      confirmLabel={t('common:remove')}
      onConfirm={confirmRemoval}
      onClose={onClose}
    />
  );
}
