import {range} from 'es-toolkit';
import {useEffect, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../context/themeContext';
import {CARD_GAP, GUTTER} from '../utils/theme';
import {Card} from './Card';
import {Column, Row} from './Layout';

/** Pulses its children, which are `SkeletonBlock`s laid out like the content that is loading. */
export function Skeleton({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}), [opacity]);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = 8,
}: {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}) {
  return (
    <View style={{width, height, borderRadius: radius, backgroundColor: useTheme().colors.chip}} />
  );
}

export function RowsSkeleton({rowCount = 5}: {rowCount?: number}) {
  return (
    <Skeleton>
      {range(rowCount).map(index => (
        <Card key={index}>
          <Row gap={12}>
            <SkeletonBlock width={40} height={40} radius={12} />
            <Column flex={1} gap={8}>
              <SkeletonBlock width="70%" />
              <SkeletonBlock width="40%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {padding: GUTTER, gap: CARD_GAP, overflow: 'hidden', flexShrink: 1},
});
