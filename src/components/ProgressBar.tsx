import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/themeContext';
import type {Tone} from '../utils/theme';

export function ProgressBar({
  fraction,
  label,
  tone = 'primary',
}: {
  fraction: number;
  label: string;
  tone?: Tone;
}) {
  const {colors, tones} = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: colors.chip}]}>
      <View style={[styles.track, {width: `${percent}%`, backgroundColor: tones[tone]}]} />
    </View>
  );
}

const styles = StyleSheet.create({track: {height: 8, borderRadius: 4, overflow: 'hidden'}});
