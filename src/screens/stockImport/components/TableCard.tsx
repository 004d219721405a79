import {joinDetails, useErrorText} from '@seamlane/client';
import {
  COLUMN_ROLES,
  findMappingError,
  formatColumnLetters,
  type ColumnRole,
  type ImportTable,
} from '@seamlane/contract/stock-sheets';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {Checkbox} from '../../../components/form/Checkbox';
import {SelectSheet} from '../../../components/form/SelectField';
import {Icon} from '../../../components/Icon';
import {Column, Divider} from '../../../components/Layout';
import {Pill} from '../../../components/Pill';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';

const SELECTABLE_ROLES = COLUMN_ROLES.filter(role => role !== 'exportedAt');

interface ColumnRowProps {
  column: ImportTable['columns'][number];
  index: number;
  onChangeRole: (role: ColumnRole) => void;
}

function ColumnRow({column: {header, samples, role}, index, onChangeRole}: ColumnRowProps) {
  const {t} = useTranslation(['stockImport', 'labels']);
  const [isChoosing, setIsChoosing] = useState(false);
  const letters = formatColumnLetters(index);
  const title = header || t('column', {letters});
  const roleLabel = t(`labels:columnRole.${role}`);

  if (role === 'exportedAt' || (header === '' && samples.length === 0)) {
    return null;
  }
  return (
    <>
      <Divider />
      <Touchable
        aria-label={`${title}: ${roleLabel}`}
        onPress={() => setIsChoosing(true)}
        style={styles.column}>
        <Text variant="captionStrong" tone="muted" style={styles.letters}>
          {letters}
        </Text>
        <Column flex={1} gap={0}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {samples.join(' · ')}
          </Text>
        </Column>
        <View style={styles.role}>
          <Pill label={roleLabel} tone={role === 'ignored' ? 'neutral' : 'primary'} />
        </View>
        <Icon name="chevron-down" />
      </Touchable>
      {isChoosing && (
        <SelectSheet
          title={title}
          options={SELECTABLE_ROLES.map(value => ({value, label: t(`labels:columnRole.${value}`)}))}
          value={role}
          onSelect={onChangeRole}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

interface TableCardProps {
  table: ImportTable;
  title: string;
  /** A file's only table cannot be left out. */
  isOptional: boolean;
  onChange: (table: ImportTable) => void;
}

export function TableCard({table, title, isOptional, onChange}: TableCardProps) {
  const {t} = useTranslation('stockImport');
  const {translateError} = useErrorText();
  const mappingError = findMappingError(table.columns.map(column => column.role));
  const {firstRowNumber: first, lastRowNumber: last} = table;
  const detail = joinDetails(
    first === last ? t('row', {number: first}) : t('rowRange', {first, last}),
    table.isHidden && t('hiddenSheet'),
  );

  function changeRole(columnIndex: number, role: ColumnRole) {
    const columns = table.columns.map((column, index) =>
      index === columnIndex ? {...column, role} : column,
    );
    onChange({...table, columns});
  }

  return (
    <Card style={styles.card}>
      <Column gap={8} style={styles.header}>
        {isOptional ? (
          <Checkbox
            label={title}
            detail={detail}
            isChecked={table.isIncluded}
            onChange={isIncluded => onChange({...table, isIncluded})}
          />
        ) : (
          <Column gap={0}>
            <Text variant="subheading">{title}</Text>
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          </Column>
        )}
        {table.isIncluded && mappingError && (
          <Banner tone="danger" message={translateError(mappingError)} />
        )}
      </Column>
      {table.isIncluded &&
        table.columns.map((column, index) => (
          <ColumnRow
            key={index}
            column={column}
            index={index}
            onChangeRole={role => changeRole(index, role)}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: 16, padding: 0, gap: 0},
  header: {paddingHorizontal: 14, paddingVertical: 10},
  column: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  letters: {minWidth: 20},
  role: {maxWidth: '50%'},
});
