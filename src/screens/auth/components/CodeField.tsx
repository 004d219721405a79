import {CODE_LENGTH, normalizeCode} from '@seamlane/contract/accounts';
import {useController, type FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Field, type BoundFieldProps} from '../../../components/form/Field';
import {Input} from '../../../components/form/Input';

interface CodeFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  /** Called when the last digit is typed or the code is pasted. */
  onComplete?: () => unknown;
}

export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onComplete,
}: CodeFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});

  function changeCode(text: string) {
    const code = normalizeCode(text).slice(0, CODE_LENGTH);
    const isNewCompleteCode = code.length === CODE_LENGTH && code !== field.value;
    field.onChange(code);
    if (isNewCompleteCode) {
      onComplete?.();
    }
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={changeCode}
        isInvalid={fieldState.invalid}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.digits}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  digits: {fontSize: 26, fontWeight: '800', letterSpacing: 10, textAlign: 'center'},
});
