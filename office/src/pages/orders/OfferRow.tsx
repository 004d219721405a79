import {Badge, Group, NavLink, Text} from '@mantine/core';
import {useInterval} from '@mantine/hooks';
import {getClockTone, OFFER_STATE_TONES, useOrderFormat} from '@seamlane/client/orders';
import {formatTime, isOfferLive} from '@seamlane/contract';
import type {OfferClock} from '@seamlane/contract/offers';
import type {OfficeThread} from '@seamlane/contract/orders';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getServerTime} from '../../api/callRoute';

function useServerTime(intervalMs: number): number {
  const [now, setNow] = useState(getServerTime);
  useInterval(() => setNow(getServerTime()), intervalMs, {autoInvoke: true});
  return now;
}

function Countdown({clock}: {clock: OfferClock}) {
  const {formatClock} = useOrderFormat();
  const now = useServerTime(1000);
  return (
    <Text
      span
      size="sm"
      fw={600}
      c={getClockTone(clock, now)}
      style={{fontVariantNumeric: 'tabular-nums'}}>
      {formatClock(clock, now)}
    </Text>
  );
}

interface OfferRowProps {
  thread: OfficeThread;
  isSelected: boolean;
  onSelect: () => void;
}

export function OfferRow({thread, isSelected, onSelect}: OfferRowProps) {
  const {t} = useTranslation(['orders', 'labels']);
  const {offerState, unreadCount} = thread;
  const localTime = formatTime(useServerTime(30_000), thread.timeZone);
  return (
    <NavLink
      component="button"
      active={isSelected}
      aria-current={isSelected}
      onClick={onSelect}
      bdrs="md"
      py={6}
      label={
        <Text span size="sm" fw={600}>
          {thread.businessName}
        </Text>
      }
      description={
        <Text span size="xs" c="dimmed">
          {thread.declineReason ?? thread.releaseReason ?? t('localTime', {time: localTime})}
        </Text>
      }
      rightSection={
        <Group component="span" gap="xs" justify="flex-end">
          {unreadCount > 0 && (
            <Badge variant="filled" color="danger">
              {t('unreadCount', {count: unreadCount})}
            </Badge>
          )}
          {isOfferLive(offerState) && <Countdown clock={thread} />}
          <Badge color={OFFER_STATE_TONES[offerState]}>
            {t(`labels:offerState.${offerState}`)}
          </Badge>
        </Group>
      }
    />
  );
}
