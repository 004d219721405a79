import type {Invitation} from '@seamlane/contract/team';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {NoticeCard} from '../../../components/NoticeCard';
import {ScrollBody} from '../../../components/ScrollBody';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {useIsOnline} from '../../../context/connectivityContext';
import {sessionRefreshed} from '../../../features/authSlice';
import {useShowFailure} from '../../../hooks/useShowFailure';
import {useAppDispatch} from '../../../hooks/useStore';
import {useAcceptInvitationMutation, useDeclineInvitationMutation} from '../../../services/teamApi';

function InvitationCard({memberId, businessName, ownerName, ownerEmail}: Invitation) {
  const {t} = useTranslation('application');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const showFailure = useShowFailure();
  const [acceptInvitation, {isLoading: isJoining}] = useAcceptInvitationMutation();
  const [declineInvitation] = useDeclineInvitationMutation();
  const [isDeclining, setIsDeclining] = useState(false);

  async function joinBusiness() {
    try {
      dispatch(sessionRefreshed(await acceptInvitation({params: {memberId}}).unwrap()));
    } catch (error) {
      showFailure(error);
    }
  }

  return (
    <NoticeCard
      icon="factory"
      tone="primary"
      title={businessName}
      detail={t('invitedBy', {ownerName, ownerEmail})}>
      <ButtonRow>
        <Button
          isCompact
          flex={1}
          variant="neutral"
          label={t('decline')}
          onPress={() => setIsDeclining(true)}
        />
        <Button
          isCompact
          flex={2}
          label={t('join')}
          isLoading={isJoining}
          disabled={!isOnline}
          onPress={joinBusiness}
        />
      </ButtonRow>
      {isDeclining && (
        <ConfirmSheet
          title={t('declineTitle')}
          message={t('declineMessage', {businessName})}
          confirmLabel={t('decline')}
          onConfirm={() => declineInvitation({params: {memberId}}).unwrap()}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </NoticeCard>
  );
}

export function InvitationList({
  invitations,
  onApply,
}: {
  invitations: Invitation[];
  onApply: () => void;
}) {
  const {t} = useTranslation('application');
  return (
    <ScrollBody>
      <SectionTitle title={t('title.invited')} />
      <Text tone="muted">{t('detail.invited')}</Text>
      {invitations.map(invitation => (
        <InvitationCard key={invitation.memberId} {...invitation} />
      ))}
      <Button variant="link" label={t('applyInstead')} onPress={onApply} />
    </ScrollBody>
  );
}
