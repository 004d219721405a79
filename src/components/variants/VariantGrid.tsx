import {
  groupVariantsByColour,
  isSameLabel,
  listVariantAxes,
  type VariantName,
} from '@seamlane/contract/stock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Column, Divider, Row} from '../Layout';
import {Text} from '../Text';

const MAX_COLUMN_COUNT = 5;
const MAX_WIDE_COLUMN_COUNT = 3;
/** A quantity of this size no longer fits a narrow cell. */
export const MIN_WIDE_QTY = 100_000;
const CELL_GAP = 6;

/** Spreads the sizes evenly over the fewest rows: six sizes make two rows of three. */
function getColumnCount(sizeCount: number, maxColumnCount: number): number {
  const rowCount = Math.ceil(sizeCount / Math.max(Math.floor(maxColumnCount), 1));
  return Math.ceil(sizeCount / rowCount);
}

interface GridRowProps {
  title: string;
  total: ReactNode;
  columnCount: number;
  cells: {size: string; content: ReactNode}[];
}

function GridRow({title, total, columnCount, cells}: GridRowProps) {
  const width = `${100 / columnCount}%` as const;
  return (
    <Column gap={4}>
      <Row justify="space-between">
        <Text variant="strong">{title}</Text>
        <Text variant="price" tone="primary" style={styles.total}>
          {total}
        </Text>
      </Row>
      <View style={styles.cells}>
        {cells.map(({size, content}) => (
          <Column key={size} gap={2} style={[styles.cell, {width}]}>
            {size !== '' && (
              <Text variant="captionStrong" tone="muted" align="center">
                {size}
              </Text>
            )}
            {content}
          </Column>
        ))}
      </View>
    </Column>
  );
}

interface VariantGridProps<Variant> {
  variants: Variant[];
  hasWideCells: boolean;
  renderCell: (variant: Variant) => ReactNode;
  /** Returns the text of the sum of `variants`. */
  renderTotal: (variants: Variant[]) => ReactNode;
}

/** A size × colour grid with totals. Sizes wrap under each colour, so a phone never scrolls sideways. */
export function VariantGrid<Variant extends VariantName>({
  variants,
  hasWideCells,
  renderCell,
  renderTotal,
}: VariantGridProps<Variant>) {
  const {t} = useTranslation('stock');
  const groups = groupVariantsByColour(variants);
  const {sizes} = listVariantAxes(variants);
  const {fontScale} = useWindowDimensions();
  const maxColumnCount = hasWideCells ? MAX_WIDE_COLUMN_COUNT : MAX_COLUMN_COUNT;
  const columnCount = getColumnCount(sizes.length, maxColumnCount / fontScale);

  const buildSizeTotal = (size: string) => ({
    size,
    content: (
      <Text variant="name" align="center">
        {renderTotal(variants.filter(variant => isSameLabel(variant.size, size)))}
      </Text>
    ),
  });

  return (
    <Column>
      {groups.map(group => (
        <GridRow
          key={group.colour}
          title={group.colour || t('quantity')}
          total={renderTotal(group.variants)}
          columnCount={columnCount}
          cells={group.variants.map(variant => ({
            size: variant.size,
            content: renderCell(variant),
          }))}
        />
      ))}
      {groups.length > 1 && (
        <>
          <Divider />
          <GridRow
            title={t('total')}
            total={renderTotal(variants)}
            columnCount={columnCount}
            cells={sizes.length > 1 ? sizes.map(buildSizeTotal) : []}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  total: {flexShrink: 0},
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: CELL_GAP,
    marginHorizontal: -CELL_GAP / 2,
  },
  cell: {paddingHorizontal: CELL_GAP / 2},
});
