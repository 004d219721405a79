import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/themeContext';
import {applyOpacity, type Tone} from '../utils/theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Icons are decorative: the control or text beside one carries the accessible name. */
export function Icon({name, size = 20, tone = 'neutral', color}: IconProps & {color?: string}) {
  const {tones} = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? tones[tone]} />;
}

/** An icon on a tint of its colour. */
export function IconTile({
  name,
  size = 40,
  tone = 'primary',
  isRound,
}: IconProps & {isRound?: boolean}) {
  const backgroundColor = applyOpacity(useTheme().tones[tone]);
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.28), backgroundColor},
      ]}>
      <Icon name={name} size={Math.round(size * 0.52)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({tile: {alignItems: 'center', justifyContent: 'center'}});
