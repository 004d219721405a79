import {useLayoutEffect, useRef, useState, type PropsWithChildren} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {Swipeable} from 'react-native-gesture-handler';
import {useTheme} from '../context/themeContext';
import {applyOpacity, type Tone} from '../utils/theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ACTION_WIDTH = 72;
const ACTION_GAP = 8;

export interface Action {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

interface SwipeActionsProps extends PropsWithChildren {
  actions: Action[];
  /** In a recycling list, the row closes when this changes. */
  recyclingKey?: string;
  disabled?: boolean;
}

/** Reveals `actions` on a swipe to the left. Each must also be reachable without the gesture. */
export function SwipeActions({actions, recyclingKey, disabled, children}: SwipeActionsProps) {
  const {tones} = useTheme();
  const swipeable = useRef<Swipeable>(null);
  const [isOpen, setIsOpen] = useState(false);

  useLayoutEffect(() => {
    swipeable.current?.reset();
    setIsOpen(false);
  }, [recyclingKey, disabled]);

  // A closed row renders only the width of its actions, which `Swipeable` measures.
  const renderActions = () => (
    <Row
      gap={ACTION_GAP}
      align="stretch"
      justify="flex-end"
      style={{width: actions.length * (ACTION_WIDTH + ACTION_GAP)}}>
      {isOpen &&
        actions.map(({label, icon, tone = 'primary', onPress}) => (
          <Touchable
            key={label}
            onPress={() => {
              swipeable.current?.close();
              onPress();
            }}
            style={[styles.action, {backgroundColor: applyOpacity(tones[tone])}]}>
            <Icon name={icon} tone={tone} />
            <Text variant="captionStrong" tone={tone} align="center">
              {label}
            </Text>
          </Touchable>
        ))}
    </Row>
  );

  return (
    <Swipeable
      ref={swipeable}
      enabled={!disabled}
      overshootRight={false}
      useNativeAnimations={Platform.OS !== 'web'}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: ACTION_WIDTH,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
