import type {CSSProperties} from 'react';
import {View} from 'react-native';
import type {DatePickerProps} from '../../../models/services';

const OVERLAY_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};

export function DatePicker({label, value, minimumDate, onChange, children}: DatePickerProps) {
  return (
    <View>
      {children}
      <input
        type="date"
        aria-label={label}
        value={value}
        min={minimumDate}
        onChange={event => onChange(event.target.value)}
        onClick={event => event.currentTarget.showPicker()}
        style={OVERLAY_STYLE}
      />
    </View>
  );
}
