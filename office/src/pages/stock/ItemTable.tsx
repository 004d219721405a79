import {Box, Checkbox, Group, Text, type CheckboxProps} from '@mantine/core';
import {joinDetails} from '@seamlane/client';
import {useStockText} from '@seamlane/client/stock';
import {compareSizes} from '@seamlane/contract';
import {selectPriceTier, type StockListItem} from '@seamlane/contract/stock';
import {IconHanger} from '@tabler/icons-react';
import {xor} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {CellText} from '../../components/list/CellText';
import {DataTable, type Column} from '../../components/list/DataTable';
import {RecordLink} from '../../components/list/RecordLink';
import {ConfirmationDate} from './ConfirmationDate';

interface ItemTableProps {
  items: StockListItem[];
  /** The quantity whose price tier each row shows. */
  pricedQty: number;
  selectedIds: string[];
  onSelect: (itemIds: string[]) => void;
}

/** The label's padding enlarges the target, because a click beside it opens the row. */
function RowCheckbox(props: CheckboxProps) {
  return (
    <Box component="label" p="sm" m={-12}>
      <Checkbox {...props} />
    </Box>
  );
}

function AvailableCell({item}: {item: StockListItem}) {
  const {t} = useTranslation('stock');
  const {formatUnits} = useStockText();
  return (
    <CellText detail={item.held > 0 && t('heldQty', {qty: item.held})}>
      <Text span inherit fw={700} c={item.available === 0 ? 'danger' : undefined}>
        {formatUnits(item.available, item.unit)}
      </Text>
    </CellText>
  );
}

function PriceCell({item, pricedQty}: {item: StockListItem; pricedQty: number}) {
  const {t} = useTranslation('stock');
  const {formatUnits, formatPrice} = useStockText();
  const tier = selectPriceTier(item.priceTiers, pricedQty);
  if (!tier) {
    return <CellText detail={t('noPrice')} />;
  }
  return (
    <CellText detail={t('tierFrom', {amount: formatUnits(tier.minQty, item.unit)})}>
      {formatPrice(item, tier.unitPrice)}
    </CellText>
  );
}

export function ItemTable({items, pricedQty, selectedIds, onSelect}: ItemTableProps) {
  const {t} = useTranslation('stock');
  const isPageSelected = selectedIds.length === items.length;
  const columns: Column<StockListItem>[] = [
    {
      label: t('item'),
      header: (
        <Group gap="sm">
          <RowCheckbox
            aria-label={t('selectPage')}
            checked={isPageSelected}
            indeterminate={!isPageSelected && selectedIds.length > 0}
            onChange={() => onSelect(isPageSelected ? [] : items.map(item => item.id))}
          />
          {t('item')}
        </Group>
      ),
      renderCell: ({id, styleNumber, name, photos}) => (
        <Group gap="sm" wrap="nowrap">
          <RowCheckbox
            aria-label={t('selectItem', {styleNumber})}
            checked={selectedIds.includes(id)}
            onChange={() => onSelect(xor(selectedIds, [id]))}
          />
          <RecordLink
            to={`/stock/${id}`}
            title={styleNumber}
            detail={name}
            photoId={photos[0]?.id}
            icon={IconHanger}
          />
        </Group>
      ),
    },
    {
      label: t('supplier'),
      width: '16%',
      renderCell: item => <CellText>{item.businessName}</CellText>,
    },
    {
      label: t('range'),
      width: '17%',
      isOptional: true,
      renderCell: ({colours, sizes}) => (
        <CellText detail={joinDetails(...sizes.toSorted(compareSizes))}>
          {colours.join(', ')}
        </CellText>
      ),
    },
    {
      label: t('available'),
      width: 112,
      align: 'right',
      renderCell: item => <AvailableCell item={item} />,
    },
    {
      label: t('price'),
      width: '15%',
      align: 'right',
      renderCell: item => <PriceCell item={item} pricedQty={pricedQty} />,
    },
    {label: t('lastConfirmed'), width: 160, renderCell: item => <ConfirmationDate item={item} />},
  ];
  return <DataTable rows={items} columns={columns} getRowKey={item => item.id} />;
}
