import type {PropsWithChildren} from 'react';
import {ActivityIndicator, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from '../context/themeContext';
import {applyOpacity, MIN_TOUCH_SIZE, type Tone} from '../utils/theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';
import {CountBadge} from './Pill';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Above this font scale, a label no longer fits a fixed share of a small phone's width. */
const MAX_FIXED_WIDTH_FONT_SCALE = 1.15;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'neutral' | 'danger' | 'link';
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  /** The button's share of a `ButtonRow`. */
  flex?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  disabled,
  flex,
}: ButtonProps) {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const flexStyle =
    fontScale > MAX_FIXED_WIDTH_FONT_SCALE ? {flexGrow: flex, flexShrink: flex} : {flex};
  const {color, backgroundColor} = {
    primary: {color: colors.onPrimary, backgroundColor: colors.primary},
    secondary: {color: colors.primaryText, backgroundColor: applyOpacity(colors.primaryText, 0.1)},
    neutral: {color: colors.chipLabel, backgroundColor: colors.chip},
    danger: {color: colors.danger, backgroundColor: applyOpacity(colors.danger)},
    link: {color: colors.primaryText, backgroundColor: undefined},
  }[variant];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        (isCompact || variant === 'link') && styles.compact,
        flexStyle,
        {backgroundColor},
      ]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="strong" align="center" style={{color}}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons of equal height, side by side. They stack when large text leaves no room. */
export function ButtonRow({children}: PropsWithChildren) {
  return (
    <Row wrap align="stretch">
      {children}
    </Row>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  tone?: Tone | 'onPrimary';
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'neutral',
  badgeCount = 0,
  disabled,
}: IconButtonProps) {
  const {colors, tones} = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.iconButton}>
      <Icon name={icon} size={24} color={tone === 'onPrimary' ? colors.onPrimary : tones[tone]} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    borderRadius: 12,
    paddingHorizontal: 14,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12, gap: 6},
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {position: 'absolute', top: 1, right: 0},
});
