import {getClockTone, useOrderFormat} from '@seamlane/client/orders';
import {getRemainingSeconds, type OfferClock} from '@seamlane/contract/offers';
import type {ThreadDetail} from '@seamlane/contract/orders';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TONE_ICONS} from '../../../components/Banner';
import {IconTile, type IconName} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/themeContext';
import {useServerTime} from '../../../hooks/useServerTime';
import {GUTTER, type Tone} from '../../../utils/theme';
import {getThreadStatus} from '../threadStatus';

interface StatusStripProps {
  role: 'timer' | 'status';
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

function StatusStrip({role, icon, tone, title, detail}: StatusStripProps) {
  const {colors} = useTheme();
  return (
    <Row
      role={role}
      gap={12}
      style={[styles.strip, {backgroundColor: colors.card, borderColor: colors.cardBorder}]}>
      <IconTile name={icon} tone={tone} size={44} />
      <Column flex={1} gap={0}>
        <Text variant="heading" tone={tone} style={styles.digits}>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

function CountdownStrip({clock}: {clock: OfferClock}) {
  const {t} = useTranslation('orders');
  const {formatClock} = useOrderFormat();
  const now = useServerTime(1000);
  const hintKey = clock.pausedAt ? 'clockPaused' : 'clockRunning';
  return (
    <StatusStrip
      role="timer"
      icon={clock.pausedAt ? 'pause-circle-outline' : 'timer-outline'}
      tone={getClockTone(clock, now)}
      title={formatClock(clock, now)}
      detail={t(getRemainingSeconds(clock, now) > 0 ? hintKey : 'outcome.expired')}
    />
  );
}

/** The countdown of a live offer, or how the offer ended. It stays in view while the brief scrolls. */
export function OfferStatus({thread}: {thread: ThreadDetail}) {
  const {t} = useTranslation(['orders', 'labels']);
  const {offerState, orderStatus} = thread;
  if (offerState === 'open' || offerState === 'asked') {
    return <CountdownStrip clock={thread} />;
  }
  const {labelKey, tone} = getThreadStatus(thread);
  const outcome =
    orderStatus === 'closed' || orderStatus === 'cancelled' ? orderStatus : offerState;
  const reason = thread.cancelReason ?? thread.declineReason ?? thread.releaseReason;
  return (
    <StatusStrip
      role="status"
      icon={TONE_ICONS[tone]}
      tone={tone}
      title={t(`labels:${labelKey}`)}
      detail={t(`outcome.${outcome}`, {reason})}
    />
  );
}

const styles = StyleSheet.create({
  strip: {paddingHorizontal: GUTTER, paddingVertical: 10, borderBottomWidth: 1},
  digits: {fontVariant: ['tabular-nums']},
});
