import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useTheme} from '../context/themeContext';
import {useHardwareBack} from '../hooks/useHardwareBack';
import {applyOpacity, CARD_GAP, GUTTER} from '../utils/theme';
import {Icon} from './Icon';
import type {Action} from './SwipeActions';
import {Text} from './Text';
import {Touchable} from './Touchable';

const BUTTON_SIZE = 60;
const ACTION_SIZE = 48;
const FAN_DURATION_MS = 140;

/** The space that a list leaves below its last row, so that the button covers nothing. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * GUTTER;

/** A round button in the bottom corner of its parent, which fans out into labelled actions. */
export function FloatingActions({label, actions}: {label: string; actions: Action[]}) {
  const {colors} = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  useHardwareBack(isOpen, () => setIsOpen(false));
  const boxShadow = `0 4px 12px ${applyOpacity(colors.shadow, 0.25)}`;
  const surface = {backgroundColor: colors.card, borderColor: colors.cardBorder};

  return (
    <>
      {isOpen && (
        <View
          style={[StyleSheet.absoluteFill, {backgroundColor: applyOpacity(colors.page, 0.88)}]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => setIsOpen(false)}
        />
      )}
      <View style={styles.corner}>
        <Touchable
          aria-label={label}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={[styles.circle, styles.button, {backgroundColor: colors.primary, boxShadow}]}>
          <Icon name={isOpen ? 'close' : 'plus'} size={30} color={colors.onPrimary} />
        </Touchable>
        {isOpen &&
          actions.map((action, index) => (
            <Animated.View
              key={action.label}
              entering={FadeInDown.duration(FAN_DURATION_MS * (index + 1))}>
              <Touchable
                style={styles.action}
                onPress={() => {
                  setIsOpen(false);
                  action.onPress();
                }}>
                <View style={[styles.actionLabel, surface]}>
                  <Text variant="strong">{action.label}</Text>
                </View>
                <View style={[styles.circle, styles.actionIcon, surface]}>
                  <Icon name={action.icon} size={24} tone={action.tone ?? 'primary'} />
                </View>
              </Touchable>
            </Animated.View>
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    gap: CARD_GAP,
  },
  circle: {borderRadius: BUTTON_SIZE, alignItems: 'center', justifyContent: 'center'},
  button: {width: BUTTON_SIZE, height: BUTTON_SIZE},
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: (BUTTON_SIZE - ACTION_SIZE) / 2,
  },
  actionLabel: {borderRadius: 12, borderWidth: 1, paddingHorizontal: 14, paddingVertical: 8},
  actionIcon: {width: ACTION_SIZE, height: ACTION_SIZE, borderWidth: 1},
});
