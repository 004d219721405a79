import {StyleSheet} from 'react-native';
import {useTheme} from '../context/themeContext';
import {applyOpacity, type Tone} from '../utils/theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** An inline notice. */
export function Banner({
  message,
  tone = 'primary',
  icon = TONE_ICONS[tone],
}: {
  message: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const backgroundColor = applyOpacity(useTheme().tones[tone]);
  return (
    <Row role={tone === 'danger' ? 'alert' : undefined} style={[styles.banner, {backgroundColor}]}>
      <Icon name={icon} tone={tone} />
      <Text variant="smallStrong" tone={tone}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: 12, paddingHorizontal: 12, paddingVertical: 10},
});
