import {Badge, Box, Flex, Group, Text, ThemeIcon} from '@mantine/core';
import {joinDetails} from '@seamlane/client';
import {useFormatDuration} from '@seamlane/client/durations';
import {useOrderFormat} from '@seamlane/client/orders';
import type {AttentionItem} from '@seamlane/contract/attention';
import {quotePayloadSchema} from '@seamlane/contract/quotes';
import {differenceInSeconds} from 'date-fns';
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
    <Group gap="sm" wrap="nowrap" align="flex-start">
      <ThemeIcon variant="light" color={color} size={40}>
        <Icon aria-hidden size={20} />
      </ThemeIcon>
      <Flex flex={1} miw={0} direction={{base: 'column', xs: 'row'}} columnGap="sm" rowGap={2}>
        <Box flex={1} miw={0}>
          <Group gap="0 10px">
            <Text size="sm" fw={700} truncate>
              {order ? `${order.reference} · ${order.title}` : businessName}
            </Text>
            {order && order.lateDays > 0 && (
              <Badge color="danger">{t('labels:shipsLate', {count: order.lateDays})}</Badge>
            )}
          </Group>
          <Text size="sm" c="dimmed" lineClamp={2}>
            {joinDetails(order && businessName, detail)}
          </Text>
        </Box>
        <Flex
          direction={{xs: 'column'}}
          align={{base: 'baseline', xs: 'flex-end'}}
          columnGap="xs"
          maw={{xs: 200}}>
          <Text size="sm" fw={600} c={color} flex="none">
            {t(`kind.${kind}`)}
          </Text>
          <Text size="xs" c="dimmed" maw="100%" truncate>
            {joinDetails(order?.staffOwnerName, waitingTime)}
          </Text>
        </Flex>
      </Flex>
    </Group>
  );
});
