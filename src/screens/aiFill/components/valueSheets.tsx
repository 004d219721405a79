import {useSchemaForm} from '@seamlane/client';
import type {Proposal} from '@seamlane/contract/ai-fill';
import {workModeSchema, type WorkMode} from '@seamlane/contract/profiles';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import type {Option} from '../../../components/Chip';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {TermFields} from '../../profile/components/WorkModeFields';

interface ValueSheetProps<Value> {
  title: string;
  value: Value;
  onSubmit: (value: Value) => void;
  onClose: () => void;
}

function useEditSheetProps() {
  const {t} = useTranslation('aiFill');
  return {
    worksOffline: true,
    icon: 'pencil-outline',
    title: t('editProposal'),
    submitLabel: t('accept'),
  } as const;
}

export function TextSheet({
  title,
  value,
  schema,
  isMultiline,
  onSubmit,
  onClose,
}: ValueSheetProps<string> & {schema: z.ZodString; isMultiline?: boolean}) {
  const sheetProps = useEditSheetProps();
  const form = useSchemaForm(z.object({text: schema}), {text: value});
  return (
    <FormSheet {...sheetProps} form={form} onSubmit={({text}) => onSubmit(text)} onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        kind={isMultiline ? 'multiline' : 'text'}
        label={title}
      />
    </FormSheet>
  );
}

export function CodesSheet<Code extends string>({
  title,
  value,
  options,
  onSubmit,
  onClose,
}: ValueSheetProps<Code[]> & {options: Option<Code>[]}) {
  const sheetProps = useEditSheetProps();
  const form = useSchemaForm(z.object({codes: z.array(z.string()).min(1)}), {codes: value});
  const allCodes = options.map(option => option.value);
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={({codes}) => onSubmit(allCodes.filter(code => codes.includes(code)))}
      onClose={onClose}>
      <ChoiceField isMultiple control={form.control} name="codes" label={title} options={options} />
    </FormSheet>
  );
}

export function WorkModeSheet({
  title,
  value,
  savedWorkMode,
  onSubmit,
  onClose,
}: ValueSheetProps<Proposal<'workModes'>['value']> & {savedWorkMode?: WorkMode}) {
  const sheetProps = useEditSheetProps();
  const form = useSchemaForm(workModeSchema, {
    kind: value.kind,
    moq: value.moq ?? savedWorkMode?.moq ?? '',
    dispatchDays: value.dispatchDays ?? savedWorkMode?.dispatchDays ?? '',
  });
  return (
    <FormSheet {...sheetProps} subtitle={title} form={form} onSubmit={onSubmit} onClose={onClose}>
      <TermFields control={form.control} moqName="moq" dispatchDaysName="dispatchDays" />
    </FormSheet>
  );
}
