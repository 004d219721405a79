import {
  buildMeasurementTable,
  formatLength,
  formatTolerance,
  getMeasurementKey,
  indexChanges,
  type LengthUnit,
  type MeasurementTable,
  type TechPackChange,
} from '@seamlane/contract/tech-packs';
import {Fragment, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../../../components/Card';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/themeContext';
import {applyOpacity} from '../../../utils/theme';
import {LengthUnitSwitch} from './LengthUnitSwitch';
import type {SectionProps} from './sectionProps';

/** The sizes repeat at this interval, so that they stay in view in a long table. */
const ROWS_PER_HEADER = 10;
const MIN_ROW_HEIGHT = 50;
/** These lengths grow with the system's font scale. */
const HEADER_HEIGHT = 40;
const MIN_COLUMN_WIDTHS = {cm: 50, in: 74};
const SIZE_CHARACTER_WIDTH = 7;

interface RowProps {
  row: MeasurementTable['rows'][number];
  unit: LengthUnit;
  changedCells: Map<number | string, TechPackChange>;
}

function useChangedCellStyle() {
  return {backgroundColor: applyOpacity(useTheme().colors.warning, 0.12)};
}

function PointCell({
  row: {point, tolCm},
  unit,
  changedCells,
  onHeightChange,
}: RowProps & {onHeightChange: (height: number) => void}) {
  const {colors} = useTheme();
  const changedCellStyle = useChangedCellStyle();
  const change = changedCells.get(getMeasurementKey(point));
  const tolerance =
    change?.kind === 'changed'
      ? `${change.before} → ${change.after}`
      : formatTolerance(tolCm, unit);
  return (
    <View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.pointCell, {borderColor: colors.chip}, change && changedCellStyle]}>
      <Text variant="smallStrong">{point}</Text>
      {tolerance !== '' && (
        <Text variant={change ? 'captionStrong' : 'caption'} tone={change ? 'warning' : 'muted'}>
          {tolerance}
        </Text>
      )}
    </View>
  );
}

function ValueRow({
  row: {point, valuesCm},
  unit,
  changedCells,
  sizes,
  height,
}: RowProps & {sizes: string[]; height: number}) {
  const {colors} = useTheme();
  const changedCellStyle = useChangedCellStyle();
  return (
    <View role="row" style={[styles.valueRow, {height, borderColor: colors.chip}]}>
      {sizes.map((size, index) => {
        const valueCm = valuesCm[index] ?? null;
        const text = valueCm === null ? '–' : formatLength(valueCm, unit);
        const change = changedCells.get(getMeasurementKey(point, size));
        return (
          <View
            key={size}
            accessible
            role="cell"
            aria-label={`${point}, ${size}: ${text}`}
            style={[styles.valueCell, change && changedCellStyle]}>
            <Text variant={change ? 'strong' : 'body'} tone={change ? 'warning' : 'text'}>
              {text}
            </Text>
            {change?.kind === 'changed' && (
              <Text variant="caption" tone="neutral" style={styles.previousValue}>
                {change.before}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** The points are pinned while the sizes scroll sideways. Each row of values takes its point's height. */
export function MeasurementSection({content, changes, unit}: SectionProps & {unit: LengthUnit}) {
  const {t} = useTranslation('labels');
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const [rowHeights, setRowHeights] = useState(new Map<string, number>());
  const {sizes, rows} = useMemo(
    () => buildMeasurementTable(content.measurements),
    [content.measurements],
  );
  if (rows.length === 0) {
    return null;
  }

  const rowProps = {unit, changedCells: indexChanges(changes, 'measurements')};
  const headerStyle = [
    styles.header,
    {height: HEADER_HEIGHT * fontScale, backgroundColor: colors.raised},
  ];
  const columnWidth =
    Math.max(
      MIN_COLUMN_WIDTHS[unit],
      ...sizes.map(size => size.length * SIZE_CHARACTER_WIDTH + 16),
    ) * fontScale;
  const getRowHeight = (point: string) => rowHeights.get(point) ?? MIN_ROW_HEIGHT;

  function updateRowHeight(point: string, height: number) {
    if (height !== getRowHeight(point)) {
      setRowHeights(heights => new Map(heights).set(point, height));
    }
  }

  return (
    <>
      <SectionTitle title={t('techPackSection.measurements')} trailing={<LengthUnitSwitch />} />
      <Card style={styles.card}>
        <View style={[styles.pinnedColumn, {borderColor: colors.chip}]}>
          {rows.map((row, index) => (
            <Fragment key={row.point}>
              {index % ROWS_PER_HEADER === 0 && (
                <View style={[headerStyle, styles.pointHeader]}>
                  <Text
                    variant="label"
                    tone="neutral">{`${t('techPackField.point')} · ${t('techPackField.tolerance')}`}</Text>
                </View>
              )}
              <PointCell
                {...rowProps}
                row={row}
                onHeightChange={height => updateRowHeight(row.point, height)}
              />
            </Fragment>
          ))}
        </View>
        <ScrollView
          horizontal
          persistentScrollbar
          tabIndex={0}
          contentContainerStyle={styles.scrollContent}>
          <View
            role="table"
            aria-label={t('techPackSection.measurements')}
            style={[styles.scrollContent, {width: sizes.length * columnWidth}]}>
            {rows.map((row, index) => (
              <Fragment key={row.point}>
                {index % ROWS_PER_HEADER === 0 && (
                  <View role="row" style={headerStyle}>
                    {sizes.map(size => (
                      <View key={size} role="columnheader" style={styles.valueCell}>
                        <Text variant="captionStrong" align="center" numberOfLines={2}>
                          {size}
                        </Text>
                      </View>
                    ))}
                  </View>
                )}
                <ValueRow {...rowProps} row={row} sizes={sizes} height={getRowHeight(row.point)} />
              </Fragment>
            ))}
          </View>
        </ScrollView>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', padding: 0, gap: 0, borderRadius: 16, overflow: 'hidden'},
  pinnedColumn: {width: '38%', borderRightWidth: 2},
  scrollContent: {flexGrow: 1},
  header: {flexDirection: 'row', alignItems: 'center'},
  pointHeader: {paddingHorizontal: 12},
  pointCell: {
    minHeight: MIN_ROW_HEIGHT,
    justifyContent: 'center',
    borderTopWidth: 1,
    paddingLeft: 12,
    paddingRight: 6,
    paddingVertical: 6,
  },
  valueRow: {flexDirection: 'row', borderTopWidth: 1},
  valueCell: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  previousValue: {textDecorationLine: 'line-through'},
});
