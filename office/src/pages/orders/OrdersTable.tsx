import {Group, Text, UnstyledButton} from '@mantine/core';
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
import {CellText} from '../../components/list/CellText';
import {DataTable, type Column} from '../../components/list/DataTable';
import {RecordLink} from '../../components/list/RecordLink';
import {useListParams} from '../../components/list/useListParams';
import {OrderBadges} from './OrderBadges';

const SORT_STATES = {
  asc: {ariaSort: 'ascending', SortIcon: IconArrowUp, nextDirection: 'desc'},
  desc: {ariaSort: 'descending', SortIcon: IconArrowDown, nextDirection: 'asc'},
  none: {ariaSort: 'none', SortIcon: IconArrowsSort, nextDirection: 'asc'},
} as const;

/** Returns a function that builds the header of a column that the server can sort by. */
function useSortHeader(filters: OrderFilters) {
  const {updateParams} = useListParams();
  return (sort: OrderFilters['sort'], label: string) => {
    const isSorted = filters.sort === sort;
    const {ariaSort, SortIcon, nextDirection} = SORT_STATES[isSorted ? filters.direction : 'none'];
    const header = (
      <UnstyledButton
        fz="inherit"
        fw="inherit"
        onClick={() => updateParams({sort, direction: nextDirection})}>
        <Group gap={4} wrap="nowrap" mih={24}>
          {label}
          <SortIcon aria-hidden size={14} opacity={isSorted ? 1 : 0.45} />
        </Group>
      </UnstyledButton>
    );
    return {label, header, ariaSort};
  };
}

function SupplierCell({order: {winner, progress, liveOfferCount}}: {order: OfficeOrderSummary}) {
  const {t} = useTranslation(['orders', 'labels']);
  if (!winner) {
    return liveOfferCount > 0 && <CellText detail={t('liveOffers', {count: liveOfferCount})} />;
  }
  const currentStep = progress?.currentStep;
  return <CellText detail={currentStep && t(`labels:step.${currentStep}`)}>{winner.name}</CellText>;
}

function PriceCell({order}: {order: OfficeOrderSummary}) {
  const {t} = useTranslation('orders');
  const {formatPrice} = useOrderFormat();
  return (
    <>
      {formatPrice(order.agreedPrice ?? getTargetPrice(order))}
      <Text size="xs" c={order.agreedPrice ? 'success' : 'dimmed'}>
        {t(order.agreedPrice ? 'agreedPrice' : 'targetPrice')}
      </Text>
    </>
  );
}

interface OrdersTableProps {
  orders: OfficeOrderSummary[];
  filters: OrderFilters;
}

export function OrdersTable({orders, filters}: OrdersTableProps) {
  const {t} = useTranslation(['orders', 'labels']);
  const language = useLanguage();
  const {formatOrderQuantity} = useOrderFormat();
  const buildSortHeader = useSortHeader(filters);
  const columns: Column<OfficeOrderSummary>[] = [
    {
      ...buildSortHeader('reference', t('order')),
      renderCell: order => (
        <RecordLink
          to={`/orders/${order.orderId}`}
          title={order.title}
          detail={`${order.reference} · ${t(`labels:orderKind.${order.kind}`)}`}
          photoId={order.pictureFileId}
          icon={IconHanger}
        />
      ),
    },
    {
      label: t('status'),
      width: 150,
      renderCell: order => (
        <Group gap={4}>
          <OrderBadges order={order} />
        </Group>
      ),
    },
    {label: t('supplier'), width: '17%', renderCell: order => <SupplierCell order={order} />},
    {
      ...buildSortHeader('quantity', t('quantity')),
      width: 108,
      align: 'right',
      renderCell: formatOrderQuantity,
    },
    {
      label: t('price'),
      width: 120,
      align: 'right',
      isOptional: true,
      renderCell: order => <PriceCell order={order} />,
    },
    {
      ...buildSortHeader('dueDate', t('dueDate')),
      width: 146,
      align: 'right',
      renderCell: order => formatCalendarDate(order.dueDate, language),
    },
    {
      label: t('staffOwner'),
      width: 124,
      isOptional: true,
      renderCell: order => (
        <CellText>{order.staffOwner.name || t('labels:role.former_member')}</CellText>
      ),
    },
  ];
  return <DataTable rows={orders} columns={columns} getRowKey={order => order.orderId} />;
}
