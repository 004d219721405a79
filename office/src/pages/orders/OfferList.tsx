import {Badge, Group, NavLink, ScrollArea, Text} from '@mantine/core';
import {getClockTone, OFFER_STATE_TONES, useOrderFormat} from '@seamlane/client/orders';
import {formatTime, isOfferLive} from '@seamlane/contract';
import type {OfferClock} from '@seamlane/contract/offers';
import type {OfficeThread} from '@seamlane/contract/orders';
import {useTranslation} from 'react-i18next';
import {useServerTime} from '../../api/useServerTime';
import {useListParams} from '../../components/list/useListParams';
import {Section} from '../../components/Page';

function Countdown({clock}: {clock: OfferClock}) {
  const {formatClock} = useOrderFormat();
  const now = useServerTime(1000);
  return (
    <Text
      span
      size="xs"
      fw={600}
      c={getClockTone(clock, now)}
      style={{fontVariantNumeric: 'tabular-nums'}}>
      {formatClock(clock, now)}
    </Text>
  );
}

function OfferRow({thread, isSelected}: {thread: OfficeThread; isSelected: boolean}) {
  const {t} = useTranslation(['orders', 'labels']);
  const {updateParams} = useListParams();
  const {offerState, unreadCount} = thread;
  const localTime = formatTime(useServerTime(30_000), thread.timeZone);
  // The shared labels of these two states are worded for the supplier.
  const hasOfficeLabel = offerState === 'asked' || offerState === 'lost';
  return (
    <NavLink
      component="button"
      aria-current={isSelected}
      onClick={() => updateParams({thread: thread.threadId})}
      bd={`1.5px solid ${isSelected ? 'var(--mantine-color-anchor)' : 'transparent'}`}
      bdrs="md"
      px="xs"
      py={6}
      label={
        <Group component="span" gap={4} wrap="nowrap" align="flex-start">
          <Text span size="sm" fw={600} mr="auto" lineClamp={2}>
            {thread.businessName}
          </Text>
          <Badge color={OFFER_STATE_TONES[offerState]}>
            {t(hasOfficeLabel ? `offerState.${offerState}` : `labels:offerState.${offerState}`)}
          </Badge>
        </Group>
      }
      description={
        <Group component="span" gap="0 8px" mt={2}>
          <Text span size="xs" c="dimmed" mr="auto">
            {thread.declineReason ?? thread.releaseReason ?? t('localTime', {time: localTime})}
          </Text>
          {unreadCount > 0 && (
            <Badge variant="filled" color="danger">
              {t('unreadCount', {count: unreadCount})}
            </Badge>
          )}
          {isOfferLive(offerState) && <Countdown clock={thread} />}
        </Group>
      }
    />
  );
}

export function OfferList({
  threads,
  selectedThreadId,
}: {
  threads: OfficeThread[];
  selectedThreadId: string;
}) {
  const {t} = useTranslation('orders');
  return (
    <Section title={t('offers')}>
      <ScrollArea.Autosize mah={320} type="auto" mx={-10} my={-6}>
        {threads.map(thread => (
          <OfferRow
            key={thread.threadId}
            thread={thread}
            isSelected={thread.threadId === selectedThreadId}
          />
        ))}
      </ScrollArea.Autosize>
    </Section>
  );
}
