import {createIconSet} from '@react-native-vector-icons/common';
import {StyleSheet, View} from 'react-native';
import glyphs from '../assets/icons/glyphs.json';
import {useTheme} from '../context/themeContext';
import {applyOpacity, type Tone} from '../utils/theme';

/** To use another Material Design icon, write its name in the code and run `npm run generate:glyphs`. */
export type IconName = keyof typeof glyphs;

// A phone links this font from @react-native-vector-icons/material-design-icons.
const MaterialDesignIcons = createIconSet(glyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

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
