import {formatQuantity} from '@seamlane/contract';
import {ScrollView, StyleSheet, View, type ViewProps} from 'react-native';
import {useTheme} from '../context/themeContext';
import {GUTTER, MIN_TOUCH_SIZE} from '../utils/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A string, such as `99+`, is shown as it is. */
  count?: number | string;
}

interface ChipProps extends Omit<Option<never>, 'value'> {
  role: 'tab' | 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({label, count, role, isSelected, onPress}: ChipProps) {
  const {colors} = useTheme();
  const selectionState =
    role === 'tab' ? {'aria-selected': isSelected} : {'aria-checked': isSelected};
  return (
    <Touchable role={role} {...selectionState} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, {backgroundColor: isSelected ? colors.primary : colors.chip}]}>
        <Text
          variant="smallStrong"
          style={{color: isSelected ? colors.onPrimary : colors.chipLabel}}>
          {label}
        </Text>
        {count ? (
          <View
            style={[styles.count, {backgroundColor: isSelected ? colors.onPrimary : colors.card}]}>
            <Text
              variant="captionStrong"
              style={{color: isSelected ? colors.primary : colors.chipLabel}}>
              {typeof count === 'number' ? formatQuantity(count) : count}
            </Text>
          </View>
        ) : null}
      </View>
    </Touchable>
  );
}

/** Chips that wrap. Their touch targets already space the rows. */
export function ChipGroup({style, ...props}: ViewProps) {
  return <View {...props} style={[styles.group, style]} />;
}

interface ChipTabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A list's filter. It scrolls sideways to the screen's edges, so place it inside the gutter. */
export function ChipTabs<Value extends string>({options, value, onChange}: ChipTabsProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.tabs}
      contentContainerStyle={styles.tabsContent}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="tab"
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    borderRadius: 20,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  count: {
    minWidth: 20,
    borderRadius: 10,
    paddingHorizontal: 6,
    paddingVertical: 2,
    alignItems: 'center',
  },
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  tabs: {flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER},
  tabsContent: {paddingHorizontal: GUTTER, gap: 8},
});
