import type {ScreenName} from '@seamlane/contract';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import type {IconName} from '../../../components/Icon';
import {NoticeCard} from '../../../components/NoticeCard';
import {usePermission, useSession} from '../../../context/sessionContext';
import {useDraft} from '../../../hooks/useDraft';
import {useOpenScreen} from '../../../hooks/useOpenScreen';
import type {Tone} from '../../../utils/theme';
import {useOpenInvitations} from '../useOpenInvitations';

const NOTICES = {
  invited: {icon: 'email-open-outline', tone: 'primary', screen: 'Application'},
  draft: {icon: 'file-sign', tone: 'primary', screen: 'Application'},
  pending_review: {icon: 'timer-sand', tone: 'warning', screen: 'EditProfile'},
  rejected: {icon: 'alert-circle-outline', tone: 'danger', screen: 'Application'},
} as const satisfies Record<string, {icon: IconName; tone: Tone; screen: ScreenName}>;

/** True from when this device shows a pending review until the user dismisses the approval. */
const useAwaitsApproval = () => useDraft<boolean>('application.awaitsApproval');

function ApprovalNotice() {
  const {t} = useTranslation('application');
  const awaitsApproval = useAwaitsApproval();
  const [isVisible, setIsVisible] = useState(awaitsApproval.read);

  function dismissNotice() {
    awaitsApproval.clear();
    setIsVisible(false);
  }

  return isVisible ? (
    <NoticeCard
      isHighlighted
      icon="check-decagram-outline"
      tone="success"
      title={t('title.approved')}
      detail={t('detail.approved')}>
      <Button isCompact variant="secondary" label={t('dismiss')} onPress={dismissNotice} />
    </NoticeCard>
  ) : null;
}

function UnapprovedNotice({state}: {state: keyof typeof NOTICES}) {
  const {t} = useTranslation('application');
  const openScreen = useOpenScreen();
  const canEdit = usePermission('application.edit');
  const reason = useSession().business?.rejectReason;
  const awaitsApproval = useAwaitsApproval();
  const {icon, tone, screen} = NOTICES[state];

  useEffect(() => {
    if (state === 'pending_review') {
      awaitsApproval.save(true);
    }
  }, [state, awaitsApproval]);

  return (
    <NoticeCard
      isHighlighted
      icon={icon}
      tone={tone}
      title={t(`title.${state}`)}
      detail={t(`detail.${state}`, {reason})}>
      {canEdit && (
        <Button
          isCompact
          variant="secondary"
          label={t(`action.${state}`)}
          onPress={() => openScreen(screen)}
        />
      )}
    </NoticeCard>
  );
}

/** The application's status and next action. It renders nothing once an approval has been dismissed. */
export function ApplicationBanner() {
  const status = useSession().business?.status ?? 'draft';
  const {invitations} = useOpenInvitations();

  if (status === 'closed') {
    return null;
  }
  if (status === 'approved') {
    return <ApprovalNotice />;
  }
  return <UnapprovedNotice state={invitations.length > 0 ? 'invited' : status} />;
}
