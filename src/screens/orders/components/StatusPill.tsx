import {getClockTone, useOrderFormat} from '@seamlane/client/orders';
import {isOfferLive} from '@seamlane/contract';
import type {OfferClock} from '@seamlane/contract/offers';
import type {ThreadSummary} from '@seamlane/contract/orders';
import {useTranslation} from 'react-i18next';
import {Pill} from '../../../components/Pill';
import {useServerTime} from '../../../hooks/useServerTime';
import {getThreadStatus} from '../threadStatus';

/** Holds its own timer, so that a tick renders nothing else. */
function CountdownPill({clock}: {clock: OfferClock}) {
  const {formatClock} = useOrderFormat();
  const now = useServerTime(1000);
  return (
    <Pill
      hasFixedWidthDigits
      icon={clock.pausedAt ? 'pause-circle-outline' : 'timer-outline'}
      tone={getClockTone(clock, now)}
      label={formatClock(clock, now)}
    />
  );
}

/** A live offer's countdown, or the thread's status. */
export function StatusPill({thread}: {thread: ThreadSummary}) {
  const {t} = useTranslation('labels');
  if (isOfferLive(thread.offerState)) {
    return <CountdownPill clock={thread} />;
  }
  const {labelKey, tone} = getThreadStatus(thread);
  return <Pill label={t(labelKey)} tone={tone} />;
}
