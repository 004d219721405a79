import {Anchor, Box, Group, Table, Text, ThemeIcon, UnstyledButton} from '@mantine/core';
import {useLanguage} from '@seamlane/client';
import {useOrderFormat} from '@seamlane/client/orders';
import {formatCalendarDate} from '@seamlane/contract';
import {
  getTargetPrice,
  type OfficeOrderSummary,
  type OrderFilters,
} from '@seamlane/contract/orders';
import {IconArrowDown, IconArrowsSort, IconArrowUp, IconHanger} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {useListParams} from '../../components/list/useListParams';
import {StoredImage} from '../../components/StoredImage';
import {OrderBadges} from './OrderBadges';

const SORT_STATES = {
  asc: {ariaSort: 'ascending', SortIcon: IconArrowUp, nextDirection: 'desc'},
  desc: {ariaSort: 'descending', SortIcon: IconArrowDown, nextDirection: 'asc'},
  none: {ariaSort: 'none', SortIcon: IconArrowsSort, nextDirection: 'asc'},
} as const;

const NO_WRAP = {whiteSpace: 'nowrap'};

interface SortHeaderProps {
  label: string;
  sort: OrderFilters['sort'];
  filters: OrderFilters;
  align?: 'right';
}

function SortHeader({label, sort, filters, align}: SortHeaderProps) {
  const {updateParams} = useListParams();
  const isSorted = filters.sort === sort;
  const {ariaSort, SortIcon, nextDirection} = SORT_STATES[isSorted ? filters.direction : 'none'];
  return (
    <Table.Th aria-sort={ariaSort} ta={align}>
      <UnstyledButton
        fz="sm"
        fw={700}
        onClick={() => updateParams({sort, direction: nextDirection})}>
        <Group gap={4} wrap="nowrap" style={NO_WRAP}>
          {label}
          <SortIcon aria-hidden size={14} opacity={isSorted ? 1 : 0.45} />
        </Group>
      </UnstyledButton>
    </Table.Th>
  );
}

function OrderCell({order}: {order: OfficeOrderSummary}) {
  const {t} = useTranslation('labels');
  return (
    <Group gap="sm" wrap="nowrap">
      {order.pictureFileId ? (
        <StoredImage fileId={order.pictureFileId} w={44} h={44} />
      ) : (
        <ThemeIcon variant="light" size={44}>
          <IconHanger aria-hidden size={22} />
        </ThemeIcon>
      )}
      <Box miw={0}>
        <Anchor
          component={Link}
          to={`/orders/${order.orderId}`}
          size="sm"
          fw={700}
          lineClamp={2}
          style={{overflowWrap: 'anywhere'}}>
          {order.title}
        </Anchor>
        <Text size="xs" c="dimmed">{`${order.reference} · ${t(`orderKind.${order.kind}`)}`}</Text>
      </Box>
    </Group>
  );
}

function OrderRow({order}: {order: OfficeOrderSummary}) {
  const {t} = useTranslation(['orders', 'labels']);
  const language = useLanguage();
  const {formatOrderQuantity, formatPrice} = useOrderFormat();
  const currentStep = order.progress?.currentStep;
  return (
    <Table.Tr>
      <Table.Td miw={250}>
        <OrderCell order={order} />
      </Table.Td>
      <Table.Td>
        <Group gap={4}>
          <OrderBadges order={order} />
        </Group>
      </Table.Td>
      <Table.Td miw={140}>
        {order.winner?.name}
        <Text size="xs" c="dimmed">
          {currentStep && t(`labels:step.${currentStep}`)}
          {order.liveOfferCount > 0 && t('liveOffers', {count: order.liveOfferCount})}
        </Text>
      </Table.Td>
      <Table.Td ta="right" style={NO_WRAP}>
        {formatOrderQuantity(order)}
      </Table.Td>
      <Table.Td ta="right" miw={116}>
        {formatPrice(order.agreedPrice ?? getTargetPrice(order))}
        <Text size="xs" c={order.agreedPrice ? 'success' : 'dimmed'}>
          {t(order.agreedPrice ? 'agreedPrice' : 'targetPrice')}
        </Text>
      </Table.Td>
      <Table.Td style={NO_WRAP}>{formatCalendarDate(order.dueDate, language)}</Table.Td>
      <Table.Td miw={112}>{order.staffOwner.name || t('labels:role.former_member')}</Table.Td>
    </Table.Tr>
  );
}

export function OrdersTable({
  orders,
  filters,
}: {
  orders: OfficeOrderSummary[];
  filters: OrderFilters;
}) {
  const {t} = useTranslation('orders');
  return (
    <Table.ScrollContainer minWidth={960} type="native">
      <Table highlightOnHover horizontalSpacing="sm" verticalSpacing="xs" tabularNums>
        <Table.Thead>
          <Table.Tr>
            <SortHeader label={t('order')} sort="reference" filters={filters} />
            <Table.Th>{t('status')}</Table.Th>
            <Table.Th>{t('supplier')}</Table.Th>
            <SortHeader label={t('quantity')} sort="quantity" filters={filters} align="right" />
            <Table.Th ta="right">{t('price')}</Table.Th>
            <SortHeader label={t('dueDate')} sort="dueDate" filters={filters} />
            <Table.Th>{t('staffOwner')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {orders.map(order => (
            <OrderRow key={order.orderId} order={order} />
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}
