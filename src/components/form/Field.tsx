import {Children, type PropsWithChildren} from 'react';
import {useFormState, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {Banner} from '../Banner';
import {Column, Row} from '../Layout';
import {Text} from '../Text';

/** The props of every field that is bound to a form. */
export interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** A label above a control, with its error or hint beneath. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<{label?: string; hint?: string; error?: string}>) {
  const note = error ?? hint;
  return (
    <Column gap={6}>
      {label ? (
        <Text variant="label" tone="primary">
          {label}
        </Text>
      ) : null}
      {children}
      {note ? (
        <Text role={error ? 'alert' : undefined} variant="small" tone={error ? 'danger' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

/** Fields of equal width, side by side. */
export function FieldRow({children}: PropsWithChildren) {
  return (
    <Row gap={12} align="flex-start">
      {Children.map(children, field => (
        <Column flex={1}>{field}</Column>
      ))}
    </Row>
  );
}

/** Shows why the last submission failed. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: Pick<BoundFieldProps<Values, Output>, 'control'>) {
  const message = useFormState({control}).errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}
