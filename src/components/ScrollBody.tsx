import type {PropsWithChildren, Ref} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {useTheme} from '../context/themeContext';
import {CARD_GAP, GUTTER} from '../utils/theme';
import {Column} from './Layout';

/** A screen's scrolling content, with the gutter and the gap between cards. */
export function ScrollBody({
  contentContainerStyle,
  ...props
}: ScrollViewProps & {ref?: Ref<ScrollView>}) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

/** A screen's main actions, fixed below its `ScrollBody`. */
export function ActionBar({children}: PropsWithChildren) {
  const {colors} = useTheme();
  return (
    <Column
      gap={8}
      style={[styles.actionBar, {backgroundColor: colors.page, borderColor: colors.cardBorder}]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: GUTTER, gap: CARD_GAP},
  actionBar: {borderTopWidth: 1, paddingHorizontal: GUTTER, paddingVertical: CARD_GAP},
});
