import {PasswordInput, type PasswordInputProps} from '@mantine/core';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

export function PasswordField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: PasswordInputProps & {control: Control<Values, unknown, Output>; name: FieldPath<Values>}) {
  const {t} = useTranslation('auth');
  const {field, fieldState} = useController({control, name});
  return (
    <PasswordInput
      {...field}
      error={fieldState.error?.message}
      visibilityToggleButtonProps={{'aria-label': t('toggleCharacters')}}
      {...props}
    />
  );
}
