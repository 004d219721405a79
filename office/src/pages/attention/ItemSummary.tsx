import {Badge, Box, Group, Text, ThemeIcon} from '@mantine/core';
import {useFormatDuration} from '@seamlane/client/durations';
import {useOrderFormat} from '@seamlane/client/orders';
import type {AttentionItem} from '@seamlane/contract/attention';
import {quotePayloadSchema} from '@seamlane/contract/quotes';
import {differenceInSeconds} from 'date-fns';
import {compact} from 'es-toolkit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {KIND_APPEARANCES} from './kinds';

function useItemDetail({kind, values}: AttentionItem): string {
  const {t} = useTranslation('attention');
  const {formatPrice} = useOrderFormat();
  switch (kind) {
    case 'question':
    case 'urgent_message':
    case 'unread_message':
      return values.text ? String(values.text) : t('attachment');
    case 'quote': {
      const quote = quotePayloadSchema.parse(values);
      return t('detail.quote', {price: formatPrice(quote), leadDays: quote.leadDays});
    }
    default:
      return t(`detail.${kind}`, {...values});
  }
}

interface ItemSummaryProps {
  item: AttentionItem;
  now: number;
}

export const ItemSummary = memo(function ItemSummary({item, now}: ItemSummaryProps) {
  const {t} = useTranslation(['attention', 'labels']);
  const formatDuration = useFormatDuration();
  const detail = useItemDetail(item);
  const {kind, order, businessName, waitingSince} = item;
  const {Icon, color} = KIND_APPEARANCES[kind];
  const waitingTime = waitingSince && formatDuration(differenceInSeconds(now, waitingSince));

  return (
    <Group gap="sm">
      <ThemeIcon variant="light" color={color} size={36}>
        <Icon aria-hidden size={20} />
      </ThemeIcon>
      <Box flex="1 1 220px" miw={0}>
        <Group gap="xs" wrap="nowrap">
          <Text size="sm" fw={700} truncate>
            {order ? `${order.reference} · ${order.title}` : businessName}
          </Text>
          {order && order.lateDays > 0 && (
            <Badge color="danger">{t('labels:shipsLate', {count: order.lateDays})}</Badge>
          )}
        </Group>
        <Text size="sm" c="dimmed" truncate>
          {compact([order && businessName, detail]).join(' · ')}
        </Text>
      </Box>
      <Box ta="right" ml="auto" maw={240}>
        <Text size="sm" fw={600} c={color}>
          {t(`kind.${kind}`)}
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {compact([order?.staffOwnerName, waitingTime]).join(' · ')}
        </Text>
      </Box>
    </Group>
  );
});
