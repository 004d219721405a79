import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/themeContext';
import {applyOpacity, type Tone} from '../utils/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

/** A status label on a tint of its tone. */
export function Pill({
  label,
  tone = 'neutral',
  icon,
  hasFixedWidthDigits,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Keeps the width steady while a number in `label` changes. */
  hasFixedWidthDigits?: boolean;
}) {
  const {tones} = useTheme();
  return (
    <View style={[styles.pill, {backgroundColor: applyOpacity(tones[tone])}]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="captionStrong" tone={tone} style={hasFixedWidthDigits && styles.digits}>
        {label}
      </Text>
    </View>
  );
}

/** An unread count, which keeps its size so that it never covers its icon. It renders nothing for 0. */
export function CountBadge({count}: {count: number}) {
  const {colors} = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, {backgroundColor: colors.danger}]}>
      <Text variant="captionStrong" allowFontScaling={false} style={{color: colors.page}}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    flexShrink: 1,
    borderRadius: 12,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  digits: {fontVariant: ['tabular-nums']},
  badge: {
    minWidth: 20,
    borderRadius: 10,
    paddingHorizontal: 5,
    paddingVertical: 2,
    alignItems: 'center',
  },
});
