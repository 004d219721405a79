import type {PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '../context/themeContext';
import {CARD_GAP, GUTTER} from '../utils/theme';
import {Touchable} from './Touchable';

interface CardProps extends PropsWithChildren {
  /** A pressable card must not contain other controls. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({onPress, style, ...props}: CardProps) {
  const {colors, cardShadow} = useTheme();
  const cardStyle = [
    styles.card,
    {backgroundColor: colors.card, borderColor: colors.cardBorder, boxShadow: cardShadow},
    style,
  ];
  return onPress ? (
    <Touchable {...props} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: 20, borderWidth: 1, padding: GUTTER, gap: CARD_GAP},
});
