import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/form/Field';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/themeContext';
import {MIN_TOUCH_SIZE} from '../../../utils/theme';
import type {Axes, AxisEntry} from './itemForm';
import {AddLabelsSheet, RenameLabelSheet} from './labelSheets';

interface AxisFieldProps {
  axis: keyof Axes;
  entries: AxisEntry[];
  onAdd: (labels: string[]) => void;
  onRename: (renamedEntry: AxisEntry) => void;
  onRemove: (entry: AxisEntry) => void;
}

/** The colours or the sizes of an item, as tags that can be renamed and removed. */
export function AxisField({axis, entries, onAdd, onRename, onRemove}: AxisFieldProps) {
  const {t} = useTranslation('stock');
  const {colors} = useTheme();
  const [isAdding, setIsAdding] = useState(false);
  const [editedEntry, setEditedEntry] = useState<AxisEntry | null>(null);
  const labelledEntries = entries.filter(entry => entry.label !== '');
  return (
    <Field
      label={t(`${axis}.label`)}
      hint={axis === 'colours' && labelledEntries.length > 0 ? t('renameHint') : undefined}>
      <Row wrap gap={6}>
        {labelledEntries.map(entry => (
          <Row key={entry.id} gap={0} style={[styles.tag, {backgroundColor: colors.chip}]}>
            <Touchable
              aria-label={t('renameLabel', {label: entry.label})}
              onPress={() => setEditedEntry(entry)}
              style={styles.label}>
              <Text variant="smallStrong" tone="neutral">
                {entry.label}
              </Text>
            </Touchable>
            <Touchable
              aria-label={t('removeLabel', {label: entry.label})}
              onPress={() => onRemove(entry)}
              style={[styles.removeButton, {borderColor: colors.page}]}>
              <Icon name="close" size={16} />
            </Touchable>
          </Row>
        ))}
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={t(`${axis}.add`)}
          onPress={() => setIsAdding(true)}
        />
      </Row>
      {isAdding && <AddLabelsSheet axis={axis} onAdd={onAdd} onClose={() => setIsAdding(false)} />}
      {editedEntry && (
        <RenameLabelSheet
          axis={axis}
          currentLabel={editedEntry.label}
          usedLabels={labelledEntries.map(entry => entry.label)}
          onRename={label => onRename({...editedEntry, label})}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  tag: {minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', borderRadius: 12, alignItems: 'stretch'},
  label: {
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeButton: {
    width: MIN_TOUCH_SIZE,
    borderLeftWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
