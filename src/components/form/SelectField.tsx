import {useState} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Option} from '../Chip';
import {EmptyState} from '../EmptyState';
import {Icon} from '../Icon';
import {Column} from '../Layout';
import {SearchBar} from '../SearchBar';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Checkbox} from './Checkbox';
import {Field, type BoundFieldProps} from './Field';
import {InputBox} from './Input';

const MIN_SEARCHABLE_OPTIONS = 15;
const MAX_LISTED_OPTIONS = 60;

interface SelectSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function SelectSheet<Value extends string | number>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: SelectSheetProps<Value>) {
  const {t} = useTranslation();
  const [searchTerm, setSearchTerm] = useState('');
  const matches = options.filter(option =>
    `${option.label} ${option.value}`.toLowerCase().includes(searchTerm.toLowerCase()),
  );

  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= MIN_SEARCHABLE_OPTIONS && (
        <SearchBar placeholder={t('search')} onSearch={setSearchTerm} />
      )}
      {matches.length === 0 && <EmptyState icon="magnify" message={t('noMatches')} />}
      <Column role="radiogroup" aria-label={title} gap={0}>
        {matches.slice(0, MAX_LISTED_OPTIONS).map(option => (
          <Checkbox
            key={option.value}
            role="radio"
            label={option.label}
            isChecked={option.value === value}
            onChange={() => {
              onSelect(option.value);
              onClose();
            }}
          />
        ))}
      </Column>
      {matches.length > MAX_LISTED_OPTIONS && (
        <Text variant="small" tone="muted" align="center">
          {t('searchForMore')}
        </Text>
      )}
    </Sheet>
  );
}

/** A long list of options in a sheet. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: BoundFieldProps<Values, Output> & {options: Option<string | number>[]}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  const selection = options.find(option => option.value === field.value);
  const selectionText = selection?.label ?? t('choose');

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Touchable aria-label={`${label}: ${selectionText}`} onPress={() => setIsOpen(true)}>
        <InputBox isInvalid={fieldState.invalid}>
          <Column flex={1}>
            <Text variant="strong" tone={selection ? 'text' : 'muted'}>
              {selectionText}
            </Text>
          </Column>
          <Icon name="chevron-down" />
        </InputBox>
      </Touchable>
      {isOpen && (
        <SelectSheet
          title={label}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
