import {useSchemaForm} from '@seamlane/client';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {TextareaField} from './fields';
import {FormModal} from './FormModal';

interface ReasonModalProps {
  schema: z.ZodType<{reason: string}, {reason: string}>;
  title: string;
  /** Says who reads the reason and what follows. */
  hint?: string;
  submitLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onSubmit: (body: {reason: string}) => unknown;
  onClose: () => void;
}

/** Confirms an action that needs a written reason. */
export function ReasonModal({schema, hint, ...modalProps}: ReasonModalProps) {
  const {t} = useTranslation();
  const form = useSchemaForm(schema, {reason: ''});
  return (
    <FormModal form={form} {...modalProps}>
      <TextareaField
        data-autofocus
        control={form.control}
        name="reason"
        label={t('reason')}
        description={hint}
      />
    </FormModal>
  );
}
