import {Button, Group, Stack, type ModalProps} from '@mantine/core';
import type {SchemaForm} from '@seamlane/client';
import type {PropsWithChildren} from 'react';
import {useFormState, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../Dialog';
import {Form, FormError} from './Form';

interface FormModalProps<Values extends FieldValues, Output> extends PropsWithChildren {
  form: SchemaForm<Values, Output>;
  title: string;
  submitLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  size?: ModalProps['size'];
  /** The modal closes when this resolves. When it rejects, the form shows why and keeps its input. */
  onSubmit: (values: Output) => unknown;
  onClose: () => void;
}

/** A form in a modal that is open while it is mounted. */
export function FormModal<Values extends FieldValues, Output>({
  form,
  title,
  submitLabel,
  cancelLabel,
  isDestructive,
  size,
  onSubmit,
  onClose,
  children,
}: FormModalProps<Values, Output>) {
  const {t} = useTranslation();
  const {isDirty, isSubmitting} = useFormState({control: form.control});

  async function submitAndClose(values: Output) {
    await onSubmit(values);
    onClose();
  }

  return (
    <Dialog
      title={title}
      size={size}
      onClose={onClose}
      closeOnClickOutside={!isDirty}
      closeOnEscape={!isDirty}>
      <Form form={form} onSubmit={submitAndClose}>
        <Stack>
          {children}
          <FormError control={form.control} />
          <Group justify="flex-end">
            <Button variant="default" onClick={onClose}>
              {cancelLabel ?? t('cancel')}
            </Button>
            <Button
              type="submit"
              color={isDestructive ? 'danger' : undefined}
              loading={isSubmitting}>
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </Form>
    </Dialog>
  );
}
