import {useSchemaForm} from '@seamlane/client';
import {addIssue, createRequiredTextSchema, describeIssue} from '@seamlane/contract';
import {variantLabelSchema} from '@seamlane/contract/stock';
import {compact} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import * as z from 'zod';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/form/Field';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/themeContext';
import {MIN_TOUCH_SIZE} from '../../../utils/theme';
import type {Axes, AxisEntry} from './itemForm';

const LABEL_SEPARATOR = /[,，、;；\t\n]/;

const labelListSchema = z.object({
  labels: createRequiredTextSchema(300).transform((text, context) => {
    const result = z.array(variantLabelSchema).safeParse(text.split(LABEL_SEPARATOR));
    // The list is one text field, so an element's issue is reported on the field.
    result.error?.issues.forEach(issue => addIssue(context, describeIssue(issue)));
    return compact(result.data ?? []);
  }),
});

interface AxisFieldProps {
  axis: keyof Axes;
  entries: AxisEntry[];
  onAdd: (labels: string[]) => void;
  onRemove: (entry: AxisEntry) => void;
}

function AddLabelsSheet({
  axis,
  onAdd,
  onClose,
}: Pick<AxisFieldProps, 'axis' | 'onAdd'> & {onClose: () => void}) {
  const {t} = useTranslation('stock');
  const form = useSchemaForm(labelListSchema, {labels: ''});
  return (
    <FormSheet
      worksOffline
      form={form}
      icon={axis === 'colours' ? 'palette-outline' : 'ruler'}
      title={t(`${axis}.add`)}
      submitLabel={t('add')}
      onSubmit={({labels}) => onAdd(labels)}
      onClose={onClose}>
      <TextField
        autoFocus
        autoCorrect={false}
        autoCapitalize={axis === 'sizes' ? 'characters' : 'words'}
        control={form.control}
        name="labels"
        label={t(`${axis}.label`)}
        hint={t(`${axis}.hint`)}
      />
    </FormSheet>
  );
}

/** The colours or the sizes of an item, as removable tags. */
export function AxisField({axis, entries, onAdd, onRemove}: AxisFieldProps) {
  const {t} = useTranslation('stock');
  const {colors} = useTheme();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Field label={t(`${axis}.label`)}>
      <Row wrap gap={6}>
        {entries
          .filter(entry => entry.label !== '')
          .map(entry => (
            <Touchable
              key={entry.id}
              aria-label={t('removeLabel', {label: entry.label})}
              onPress={() => onRemove(entry)}
              style={[styles.tag, {backgroundColor: colors.chip}]}>
              <Text variant="smallStrong" tone="neutral">
                {entry.label}
              </Text>
              <Icon name="close" size={16} />
            </Touchable>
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
    </Field>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    borderRadius: 12,
    paddingLeft: 12,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
