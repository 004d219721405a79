import {Alert} from '@mantine/core';
import type {SchemaForm} from '@seamlane/client';
import type {PropsWithChildren} from 'react';
import {useFormState, type Control, type FieldValues} from 'react-hook-form';

export function Form<Values extends FieldValues, Output>({
  form,
  onSubmit,
  children,
}: PropsWithChildren<{form: SchemaForm<Values, Output>; onSubmit: (values: Output) => unknown}>) {
  const submitForm = form.createSubmitHandler(onSubmit);
  return (
    <form
      noValidate
      onSubmit={event => {
        event.preventDefault();
        // React bubbles a modal's submit event through its portal to the page's form.
        event.stopPropagation();
        void submitForm();
      }}>
      {children}
    </form>
  );
}

/** Shows why the last submission failed. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState({control}).errors.root?.message;
  return (
    message && (
      <Alert color="danger" p="sm">
        {message}
      </Alert>
    )
  );
}
