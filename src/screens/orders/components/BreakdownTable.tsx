import {formatQuantity} from '@seamlane/contract';
import {buildBreakdownTable, type BreakdownEntry} from '@seamlane/contract/orders';
import {sum} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Column, Divider, Row} from '../../../components/Layout';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/themeContext';

/** Its cells wrap, so any number of sizes fits a phone without scrolling sideways. */
function SizeRow({
  title,
  sizes,
  quantities,
}: {
  title: string;
  sizes: string[];
  quantities: number[];
}) {
  const {colors} = useTheme();
  return (
    <Column gap={6}>
      <Row justify="space-between">
        <Text variant="name">{title}</Text>
        <Text variant="name" tone="primary" style={styles.total}>
          {formatQuantity(sum(quantities))}
        </Text>
      </Row>
      <Row wrap gap={4}>
        {quantities.map((quantity, index) => (
          <Column
            key={sizes[index]}
            gap={0}
            align="center"
            style={[styles.cell, {backgroundColor: colors.raised}]}>
            <Text variant="caption" tone="neutral">
              {sizes[index]}
            </Text>
            <Text variant="smallStrong">{quantity > 0 ? formatQuantity(quantity) : '–'}</Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

export function BreakdownTable({breakdown}: {breakdown: BreakdownEntry[]}) {
  const {t} = useTranslation('orders');
  const {sizes, rows, sizeTotals} = buildBreakdownTable(breakdown);
  return (
    <>
      <SectionTitle title={t('breakdown')} />
      <Card>
        {rows.map(({colour, quantities}) => (
          <SizeRow key={colour} title={colour} sizes={sizes} quantities={quantities} />
        ))}
        {rows.length > 1 && (
          <>
            <Divider />
            <SizeRow title={t('total')} sizes={sizes} quantities={sizeTotals} />
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  total: {flexShrink: 0},
  cell: {flexGrow: 1, flexBasis: 52, borderRadius: 8, paddingVertical: 5},
});
