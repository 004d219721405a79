import {range} from 'es-toolkit';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Platform, StyleSheet, View, type DimensionValue} from 'react-native';
import {useTheme} from '../context/themeContext';
import {CARD_GAP, GUTTER} from '../utils/theme';
import {Card} from './Card';
import {Column, Row} from './Layout';

/** Pulses its children, which are `SkeletonBlock`s laid out like the content that is loading. */
export function Skeleton({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const [phase] = useState(() => new Animated.Value(0));
  const opacity = phase.interpolate({inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1]});

  useEffect(() => {
    const pulse = Animated.loop(
      Animated.timing(phase, {toValue: 1, duration: 1600, useNativeDriver: Platform.OS !== 'web'}),
    );
    pulse.start();
    return () => pulse.stop();
  }, [phase]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, {opacity}]}>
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
