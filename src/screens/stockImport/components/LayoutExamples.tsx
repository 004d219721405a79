import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/themeContext';

function ExampleTable({caption, rows}: {caption: string; rows: string[][]}) {
  const {colors} = useTheme();
  return (
    <Column gap={6}>
      <Text variant="label" tone="primary">
        {caption}
      </Text>
      <View style={[styles.table, {borderColor: colors.chip}]}>
        {rows.map((cells, rowIndex) => (
          <Row
            key={rowIndex}
            style={[styles.row, rowIndex === 0 && {backgroundColor: colors.raised}]}>
            {cells.map(cell => (
              <Text
                key={cell}
                variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
                style={styles.cell}>
                {cell}
              </Text>
            ))}
          </Row>
        ))}
      </View>
    </Column>
  );
}

export function LayoutExamples() {
  const {t} = useTranslation(['stockImport', 'labels']);
  const headers = [t('exampleStyleHeader'), t('labels:columnRole.colour')];
  const item = ['T-210', t('exampleColour')];
  return (
    <Card style={styles.card}>
      <Column gap={2}>
        <Text role="heading" aria-level={2} variant="strong">
          {t('layoutsTitle')}
        </Text>
        <Text variant="small" tone="muted">
          {t('layoutsHint')}
        </Text>
      </Column>
      <ExampleTable
        caption={t('layoutRows')}
        rows={[
          [...headers, t('labels:columnRole.size'), t('exampleQuantityHeader')],
          [...item, 'S', '120'],
          [...item, 'M', '300'],
        ]}
      />
      <ExampleTable
        caption={t('layoutColumns')}
        rows={[
          [...headers, 'S', 'M', 'L'],
          [...item, '120', '300', '85'],
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 14},
  table: {borderWidth: 1, borderRadius: 10, overflow: 'hidden'},
  row: {paddingHorizontal: 10, paddingVertical: 6},
  cell: {flex: 1},
});
