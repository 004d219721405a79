import type {PropsWithChildren, ReactNode} from 'react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Platform, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/themeContext';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {applyOpacity, GUTTER, MAX_CONTENT_WIDTH, type Tone} from '../utils/theme';
import {IconButton} from './Button';
import {IconTile, type IconName} from './Icon';
import {KeyboardInsetView} from './KeyboardInsetView';
import {Column, Row} from './Layout';
import {ModalLayer} from './ModalLayer';
import {Text} from './Text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  onClose: () => void;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
}

/** A bottom sheet that is open while it is mounted. iOS presents a second sheet only as a child of the first. */
export function Sheet({title, subtitle, icon, tone, onClose, footer, children}: SheetProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  // On a small phone, the full header and the keyboard would leave room for one field.
  const hasFullHeader = !useIsKeyboardVisible();
  const [translateY] = useState(() => new Animated.Value(80));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateY]);

  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      <KeyboardInsetView
        style={[
          styles.scrim,
          {backgroundColor: applyOpacity(colors.shadow, 0.6), paddingTop: insets.top + 24},
        ]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View
          style={[
            styles.sheet,
            {backgroundColor: colors.card, paddingBottom: insets.bottom, transform: [{translateY}]},
          ]}>
          <View style={[styles.handle, {backgroundColor: colors.chip}]} />
          <Row gap={12} style={styles.header}>
            {icon && hasFullHeader && <IconTile name={icon} tone={tone} size={50} isRound />}
            <Column flex={1} gap={2}>
              <Text role="heading" aria-level={2} variant="title">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" tone="muted" numberOfLines={hasFullHeader ? undefined : 1}>
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <Column gap={8} style={[styles.footer, {borderColor: colors.chip}]}>
              {footer}
            </Column>
          )}
        </Animated.View>
      </KeyboardInsetView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, justifyContent: 'flex-end', alignItems: 'center'},
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
  },
  handle: {alignSelf: 'center', width: 40, height: 5, borderRadius: 3, marginVertical: 10},
  header: {paddingLeft: 20, paddingRight: 8},
  content: {paddingHorizontal: 20, paddingVertical: GUTTER, gap: GUTTER},
  footer: {borderTopWidth: 1, paddingHorizontal: 20, paddingVertical: 12},
});
