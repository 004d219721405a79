import {Badge, Group, Text} from '@mantine/core';
import {useLanguage} from '@seamlane/client';
import {formatCalendarDate, getCalendarDate} from '@seamlane/contract';
import type {StockListItem} from '@seamlane/contract/stock';
import {useTranslation} from 'react-i18next';

/** When an item was last confirmed, with the marks that qualify its quantities. */
export function ConfirmationDate({item}: {item: StockListItem}) {
  const {t} = useTranslation(['stock', 'labels']);
  const language = useLanguage();
  return (
    <Group gap={6}>
      <Text size="sm">
        {item.lastConfirmedAt
          ? formatCalendarDate(getCalendarDate(item.lastConfirmedAt), language)
          : t('neverConfirmed')}
      </Text>
      {item.isStale && <Badge color="warning">{t('stale')}</Badge>}
      {item.shortfall > 0 && <Badge color="danger">{t('short')}</Badge>}
      {item.hasOpenRequest && <Badge>{t('labels:stockRequestState.open')}</Badge>}
    </Group>
  );
}
