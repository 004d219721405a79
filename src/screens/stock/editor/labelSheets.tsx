import {useSchemaForm} from '@seamlane/client';
import {addIssue, createRequiredTextSchema, describeIssue} from '@seamlane/contract';
import {isSameLabel, variantLabelSchema} from '@seamlane/contract/stock';
import {compact} from 'es-toolkit';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import type {Axes} from './itemForm';

const LABEL_SEPARATOR = /[,，、;；\t\n]/;

const labelListSchema = z.object({
  labels: createRequiredTextSchema(300).transform((text, context) => {
    const result = z.array(variantLabelSchema).safeParse(text.split(LABEL_SEPARATOR));
    // The list is one text field, so an element's issue is reported on the field.
    result.error?.issues.forEach(issue => addIssue(context, describeIssue(issue)));
    return compact(result.data ?? []);
  }),
});

const renameSchema = z.object({label: variantLabelSchema});

const AXIS_ICONS = {colours: 'palette-outline', sizes: 'ruler'} as const;

interface LabelSheetProps {
  axis: keyof Axes;
  onClose: () => void;
}

export function AddLabelsSheet({
  axis,
  onAdd,
  onClose,
}: LabelSheetProps & {onAdd: (labels: string[]) => void}) {
  const {t} = useTranslation('stock');
  const form = useSchemaForm(labelListSchema, {labels: ''});
  return (
    <FormSheet
      worksOffline
      form={form}
      icon={AXIS_ICONS[axis]}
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

interface RenameLabelSheetProps extends LabelSheetProps {
  currentLabel: string;
  usedLabels: string[];
  onRename: (label: string) => void;
}

export function RenameLabelSheet({
  axis,
  currentLabel,
  usedLabels,
  onRename,
  onClose,
}: RenameLabelSheetProps) {
  const {t} = useTranslation('stock');
  const form = useSchemaForm(renameSchema, {label: currentLabel});
  const typedLabel = useWatch({control: form.control, name: 'label'});
  const newLabel = variantLabelSchema.safeParse(typedLabel).data ?? typedLabel;
  const isUsed = usedLabels.some(label => isSameLabel(label, newLabel));
  return (
    <FormSheet
      worksOffline
      form={form}
      icon={AXIS_ICONS[axis]}
      title={t('renameLabel', {label: currentLabel})}
      submitLabel={t('rename')}
      isSubmitDisabled={isUsed || newLabel === ''}
      onSubmit={({label}) => onRename(label)}
      onClose={onClose}>
      <TextField
        autoFocus
        autoCorrect={false}
        control={form.control}
        name="label"
        label={t('newLabel')}
        hint={isUsed && newLabel !== currentLabel ? t('labelUsed') : undefined}
      />
    </FormSheet>
  );
}
