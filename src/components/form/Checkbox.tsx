import {StyleSheet} from 'react-native';
import {Icon} from '../Icon';
import {Column} from '../Layout';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

const ICONS = {
  checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
  radio: {checked: 'radiobox-marked', unchecked: 'radiobox-blank'},
} as const;

interface CheckboxProps {
  role?: keyof typeof ICONS;
  label: string;
  detail?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({
  role = 'checkbox',
  label,
  detail,
  isChecked,
  onChange,
  disabled,
}: CheckboxProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}>
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={24}
        tone={isChecked ? 'primary' : 'neutral'}
      />
      <Column flex={1} gap={0}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12},
});
