import {useState} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../Button';
import {Text} from '../Text';
import {Field, type BoundFieldProps} from './Field';
import {Input, type InputProps} from './Input';

const KIND_PROPS = {
  text: {},
  multiline: {multiline: true},
  integer: {inputMode: 'numeric'},
  decimal: {inputMode: 'decimal'},
  email: {inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false},
} satisfies Record<string, InputProps>;

type TextFieldProps<Values extends FieldValues, Output> = BoundFieldProps<Values, Output> &
  InputProps & {
    kind?: keyof typeof KIND_PROPS;
    /** A unit, shown at the end of the box. */
    suffix?: string;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  kind = 'text',
  suffix,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        aria-label={label}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        trailing={
          suffix ? (
            <Text variant="smallStrong" tone="muted">
              {suffix}
            </Text>
          ) : null
        }
        {...KIND_PROPS[kind]}
        {...inputProps}
      />
    </Field>
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'hideCharacters' : 'showCharacters')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
