import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useLanguage} from '@seamlane/client';
import {getCalendarDate} from '@seamlane/contract';
import {parseISO} from 'date-fns';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import type {DatePickerProps} from '../../../models/services';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Touchable} from '../../components/Touchable';
import {useTheme} from '../../context/themeContext';

export function DatePicker({label, value, minimumDate, onChange, children}: DatePickerProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {colors, scheme} = useTheme();
  const [iosSelection, setIosSelection] = useState<Date | null>(null);
  const minimum = minimumDate ? parseISO(minimumDate) : undefined;

  function openPicker() {
    const initialDate = value ? parseISO(value) : (minimum ?? new Date());
    if (Platform.OS === 'ios') {
      setIosSelection(initialDate);
      return;
    }
    DateTimePickerAndroid.open({
      value: initialDate,
      minimumDate: minimum,
      onChange(event, date) {
        if (event.type === 'set' && date) {
          onChange(getCalendarDate(date));
        }
      },
    });
  }

  function confirmSelection(date: Date) {
    onChange(getCalendarDate(date));
    setIosSelection(null);
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={value} onPress={openPicker}>
        {children}
      </Touchable>
      {iosSelection && (
        <Sheet
          title={label}
          onClose={() => setIosSelection(null)}
          footer={<Button label={t('done')} onPress={() => confirmSelection(iosSelection)} />}>
          <DateTimePicker
            display="inline"
            value={iosSelection}
            minimumDate={minimum}
            locale={language}
            themeVariant={scheme}
            accentColor={colors.primaryText}
            onChange={(_event, date) => setIosSelection(date ?? iosSelection)}
          />
        </Sheet>
      )}
    </>
  );
}
