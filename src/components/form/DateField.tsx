import {useLanguage} from '@seamlane/client';
import {calendarDateSchema, formatCalendarDate} from '@seamlane/contract';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/servicesContext';
import {IconButton} from '../Button';
import {Icon} from '../Icon';
import {Column, Row} from '../Layout';
import {Text} from '../Text';
import {Field, type BoundFieldProps} from './Field';
import {InputBox} from './Input';

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  minimumDate,
  isOptional,
}: BoundFieldProps<Values, Output> & {minimumDate?: string; isOptional?: boolean}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {DatePicker} = useServices();
  const {field, fieldState} = useController({control, name});
  const validDate = calendarDateSchema.safeParse(field.value).data;

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row>
        <Column flex={1}>
          <DatePicker
            label={label}
            value={field.value ?? ''}
            minimumDate={minimumDate}
            onChange={field.onChange}>
            <InputBox isInvalid={fieldState.invalid}>
              <Icon name="calendar-outline" tone="primary" />
              <Text variant="strong" tone={validDate ? 'text' : 'muted'}>
                {validDate ? formatCalendarDate(validDate, language) : t('chooseDate')}
              </Text>
            </InputBox>
          </DatePicker>
        </Column>
        {isOptional && validDate ? (
          <IconButton icon="close-circle" label={t('clear')} onPress={() => field.onChange('')} />
        ) : null}
      </Row>
    </Field>
  );
}
