import {Table} from '@mantine/core';
import {
  getVariantKey,
  indexVariants,
  isSameLabel,
  listVariantAxes,
  type StockVariant,
} from '@seamlane/contract/stock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

const MIN_COLUMN_WIDTH = 64;

interface VariantMatrixProps {
  variants: StockVariant[];
  renderCell: (variant: StockVariant) => ReactNode;
  /** Adds a total to each row and column. */
  renderTotal?: (variants: StockVariant[]) => ReactNode;
}

/** A table with a row for each colour and a column for each size. */
export function VariantMatrix({variants, renderCell, renderTotal}: VariantMatrixProps) {
  const {t} = useTranslation('stock');
  const {colours, sizes} = listVariantAxes(variants);
  const variantsByKey = indexVariants(variants);
  const renderTotalCell = (key: string, summedVariants: StockVariant[]) =>
    renderTotal && (
      <Table.Td key={key} fw={700}>
        {renderTotal(summedVariants)}
      </Table.Td>
    );

  return (
    <Table.ScrollContainer minWidth={MIN_COLUMN_WIDTH * (sizes.length + 2)}>
      <Table ta="center" verticalSpacing="xs" horizontalSpacing={6} tabularNums>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>{t('colour')}</Table.Th>
            {sizes.map(size => (
              <Table.Th key={size} ta="center">
                {size || t('quantity')}
              </Table.Th>
            ))}
            {renderTotal && <Table.Th ta="center">{t('total')}</Table.Th>}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {colours.map(colour => (
            <Table.Tr key={colour}>
              <Table.Th scope="row" fw={600}>
                {colour || '–'}
              </Table.Th>
              {sizes.map(size => {
                const variant = variantsByKey.get(getVariantKey({colour, size}));
                return <Table.Td key={size}>{variant ? renderCell(variant) : '–'}</Table.Td>;
              })}
              {renderTotalCell(
                colour,
                variants.filter(variant => isSameLabel(variant.colour, colour)),
              )}
            </Table.Tr>
          ))}
          {renderTotal && colours.length > 1 && (
            <Table.Tr>
              <Table.Th scope="row">{t('total')}</Table.Th>
              {sizes.map(size =>
                renderTotalCell(
                  size,
                  variants.filter(variant => isSameLabel(variant.size, size)),
                ),
              )}
              {renderTotalCell('total', variants)}
            </Table.Tr>
          )}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}
