import {
  groupVariantsByColour,
  isSameLabel,
  listVariantAxes,
  type VariantName,
} from '@seamlane/contract/stock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Column, Divider, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';

const MAX_COLUMN_COUNT = 5;
const CELL_GAP = 6;

/** Spreads the sizes evenly over the fewest rows: six sizes make two rows of three. */
function getColumnCount(sizeCount: number, fontScale: number): number {
  const maxColumnCount = Math.max(Math.floor(MAX_COLUMN_COUNT / fontScale), 1);
  return Math.ceil(sizeCount / Math.ceil(sizeCount / maxColumnCount));
}

interface GridRowProps {
  title: string;
  total: ReactNode;
  sizeCount: number;
  cells: {size: string; content: ReactNode}[];
}

function GridRow({title, total, sizeCount, cells}: GridRowProps) {
  const {fontScale} = useWindowDimensions();
  const width = `${100 / getColumnCount(sizeCount, fontScale)}%` as const;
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
  renderCell: (variant: Variant) => ReactNode;
  /** Returns the text of the sum of `variants`. */
  renderTotal: (variants: Variant[]) => ReactNode;
}

/** A size × colour grid with totals. Sizes wrap under each colour, so a phone never scrolls sideways. */
export function VariantGrid<Variant extends VariantName>({
  variants,
  renderCell,
  renderTotal,
}: VariantGridProps<Variant>) {
  const {t} = useTranslation('stock');
  const groups = groupVariantsByColour(variants);
  const {sizes} = listVariantAxes(variants);

  const buildSizeTotal = (size: string) => ({
    size,
    content: (
      <Text variant="strong" align="center">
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
          sizeCount={sizes.length}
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
            sizeCount={sizes.length}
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
