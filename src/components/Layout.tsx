import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {useTheme} from '../context/themeContext';
import {CARD_GAP} from '../utils/theme';

interface LayoutProps extends ViewProps {
  gap?: number;
  flex?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({gap = CARD_GAP, flex, align, justify, style, ...props}: LayoutProps) {
  return (
    <View {...props} style={[{gap, flex, alignItems: align, justifyContent: justify}, style]} />
  );
}

export function Row({
  gap = 8,
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & {wrap?: boolean}) {
  return (
    <Column {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

export function Divider() {
  return <View style={[styles.divider, {backgroundColor: useTheme().colors.chip}]} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  divider: {height: 1},
});
