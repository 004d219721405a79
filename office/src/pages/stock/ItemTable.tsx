import {Checkbox, Table, Text} from '@mantine/core';
import {joinDetails, useStockText} from '@seamlane/client/stock';
import {compareSizes} from '@seamlane/contract';
import {selectPriceTier, type StockListItem} from '@seamlane/contract/stock';
import {xor} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {ConfirmationDate} from './ConfirmationDate';
import {ItemLink} from './ItemLink';

interface ItemTableProps {
  items: StockListItem[];
  /** The quantity whose price tier each row shows. */
  pricedQty: number;
  selectedIds: string[];
  onSelect: (itemIds: string[]) => void;
}

function ItemCells({item, pricedQty}: {item: StockListItem; pricedQty: number}) {
  const {t} = useTranslation('stock');
  const {formatUnits, formatPrice} = useStockText();
  const tier = selectPriceTier(item.priceTiers, pricedQty);
  return (
    <>
      <Table.Td>
        <ItemLink item={item} photoId={item.photos[0]?.id} detail={item.name} />
      </Table.Td>
      <Table.Td>{item.businessName}</Table.Td>
      <Table.Td maw={200}>
        <Text size="sm" truncate>
          {item.colours.join(', ')}
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {joinDetails(...[...item.sizes].sort(compareSizes))}
        </Text>
      </Table.Td>
      <Table.Td ta="right">
        <Text size="sm" fw={700} c={item.available === 0 ? 'danger' : undefined}>
          {formatUnits(item.available, item.unit)}
        </Text>
        {item.held > 0 && (
          <Text size="xs" c="dimmed">
            {t('heldQty', {qty: item.held})}
          </Text>
        )}
      </Table.Td>
      <Table.Td ta="right">
        {tier && (
          <Text size="sm" fw={700}>
            {formatPrice(item, tier.unitPrice)}
          </Text>
        )}
        <Text size="xs" c="dimmed">
          {tier ? t('tierFrom', {amount: formatUnits(tier.minQty, item.unit)}) : t('noPrice')}
        </Text>
      </Table.Td>
      <Table.Td pl="lg">
        <ConfirmationDate item={item} />
      </Table.Td>
    </>
  );
}

export function ItemTable({items, pricedQty, selectedIds, onSelect}: ItemTableProps) {
  const {t} = useTranslation('stock');
  const isPageSelected = selectedIds.length === items.length;
  return (
    <Table.ScrollContainer minWidth={900}>
      <Table highlightOnHover>
        <Table.Thead>
          <Table.Tr>
            <Table.Th w={36}>
              <Checkbox
                aria-label={t('selectPage')}
                checked={isPageSelected}
                indeterminate={!isPageSelected && selectedIds.length > 0}
                onChange={() => onSelect(isPageSelected ? [] : items.map(item => item.id))}
              />
            </Table.Th>
            <Table.Th miw={240}>{t('item')}</Table.Th>
            <Table.Th>{t('supplier')}</Table.Th>
            <Table.Th>{t('range')}</Table.Th>
            <Table.Th ta="right" miw={120}>
              {t('available')}
            </Table.Th>
            <Table.Th ta="right" miw={120}>
              {t('price')}
            </Table.Th>
            <Table.Th pl="lg" w={190}>
              {t('lastConfirmed')}
            </Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {items.map(item => (
            <Table.Tr key={item.id}>
              <Table.Td>
                <Checkbox
                  aria-label={t('selectItem', {styleNumber: item.styleNumber})}
                  checked={selectedIds.includes(item.id)}
                  onChange={() => onSelect(xor(selectedIds, [item.id]))}
                />
              </Table.Td>
              <ItemCells item={item} pricedQty={pricedQty} />
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}
