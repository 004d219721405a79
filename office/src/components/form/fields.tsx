import {
  NativeSelect,
  Textarea,
  TextInput,
  type NativeSelectProps,
  type TextareaProps,
  type TextInputProps,
} from '@mantine/core';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

function useInputProps<Values extends FieldValues, Output>(binding: Binding<Values, Output>) {
  const {field, fieldState} = useController(binding);
  return {...field, value: String(field.value ?? ''), error: fieldState.error?.message};
}

/** Also the field for numbers, which the contract parses from text, and for dates (`type="date"`). */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & TextInputProps) {
  return <TextInput {...useInputProps({control, name})} {...props} />;
}

export function TextareaField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & TextareaProps) {
  return <Textarea autosize minRows={3} {...useInputProps({control, name})} {...props} />;
}

type SelectFieldProps = Omit<NativeSelectProps, 'data'> & {
  options: {value: string | number; label: string}[];
};

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: Binding<Values, Output> & SelectFieldProps) {
  const inputProps = useInputProps({control, name});
  return (
    <NativeSelect
      {...inputProps}
      data={options.map(({value, label}) => ({value: String(value), label}))}
      onChange={event => inputProps.onChange(options[event.target.selectedIndex]?.value)}
      {...props}
    />
  );
}
