import {xor} from 'es-toolkit';
import {useController, type FieldValues} from 'react-hook-form';
import {Chip, ChipGroup, type Option} from '../Chip';
import {Field, type BoundFieldProps} from './Field';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  options: Option<string | number>[];
  /** The field's value is an array. */
  isMultiple?: boolean;
}

/** A short list of options as chips. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  isMultiple,
}: ChoiceFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  const selectedValues: unknown[] = isMultiple ? field.value : [field.value];
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map(option => (
          <Chip
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={selectedValues.includes(option.value)}
            onPress={() =>
              field.onChange(isMultiple ? xor(selectedValues, [option.value]) : option.value)
            }
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
