import type {Member} from '@seamlane/contract/team';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import {useShowFailure} from '../../hooks/useShowFailure';
import {useResendInvitationMutation} from '../../services/teamApi';

/** Mails a member's invitation again, and shows the outcome as a toast. */
export function useResendInvitation({id: memberId, email}: Member) {
  const {t} = useTranslation('team');
  const showFailure = useShowFailure();
  const [sendRequest, {isLoading}] = useResendInvitationMutation();

  function resendInvitation() {
    sendRequest({params: {memberId}})
      .unwrap()
      .then(() => showToast('success', t('invitationSent'), email), showFailure);
  }

  return {resendInvitation, isResending: isLoading};
}
