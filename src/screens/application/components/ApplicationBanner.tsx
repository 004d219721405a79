import type {ScreenName} from '@seamlane/contract';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import type {IconName} from '../../../components/Icon';
import {NoticeCard} from '../../../components/NoticeCard';
import {usePermission, useSession} from '../../../context/sessionContext';
import {useOpenScreen} from '../../../hooks/useOpenScreen';
import type {Tone} from '../../../utils/theme';
import {useAwaitsApproval} from '../useAwaitsApproval';
import {useOpenInvitations} from '../useOpenInvitations';

const NOTICES = {
  invited: {icon: 'email-open-outline', tone: 'primary', screen: 'Application'},
  draft: {icon: 'file-sign', tone: 'primary', screen: 'Application'},
  pending_review: {icon: 'timer-sand', tone: 'warning', screen: 'EditProfile'},
  rejected: {icon: 'alert-circle-outline', tone: 'danger', screen: 'Application'},
} as const satisfies Record<string, {icon: IconName; tone: Tone; screen: ScreenName}>;

function StatusNotice({state}: {state: keyof typeof NOTICES}) {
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

/** The application's status and next action. It renders nothing for an approved business. */
export function ApplicationBanner() {
  const status = useSession().business?.status ?? 'draft';
  const {invitations} = useOpenInvitations();

  if (status === 'approved' || status === 'closed') {
    return null;
  }
  return <StatusNotice state={invitations.length > 0 ? 'invited' : status} />;
}
