import {Button, Stack} from '@mantine/core';
import type {SchemaForm} from '@seamlane/client';
import type {PropsWithChildren} from 'react';
import {useFormState, type FieldValues} from 'react-hook-form';
import {Form, FormError} from '../../components/form/Form';

export const EMAIL_FIELD_PROPS = {
  name: 'email',
  size: 'md',
  inputMode: 'email',
  autoComplete: 'username',
  autoFocus: true,
} as const;

interface AuthFormProps<Values extends FieldValues, Output> extends PropsWithChildren {
  form: SchemaForm<Values, Output>;
  submitLabel: string;
  onSubmit: (values: Output) => unknown;
}

/** A form on the sign-in card: its fields, its error and one full-width button. */
export function AuthForm<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  children,
}: AuthFormProps<Values, Output>) {
  const {isSubmitting} = useFormState({control: form.control});
  return (
    <Form form={form} onSubmit={onSubmit}>
      <Stack>
        {children}
        <FormError control={form.control} />
        <Button type="submit" size="md" loading={isSubmitting}>
          {submitLabel}
        </Button>
      </Stack>
    </Form>
  );
}
