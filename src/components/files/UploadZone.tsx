import {StyleSheet} from 'react-native';
import {useTheme} from '../../context/themeContext';
import {applyOpacity} from '../../utils/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface UploadZoneProps {
  title: string;
  hint: string;
  hasSelection: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function UploadZone({title, hint, hasSelection, onPress, disabled}: UploadZoneProps) {
  const tone = hasSelection ? 'success' : 'primary';
  const color = useTheme().tones[tone];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.zone,
        {
          borderColor: color,
          borderStyle: hasSelection ? 'solid' : 'dashed',
          backgroundColor: applyOpacity(color, 0.04),
        },
      ]}>
      <Icon
        name={hasSelection ? 'file-check-outline' : 'cloud-upload-outline'}
        size={40}
        tone={tone}
      />
      <Text variant="strong" tone={tone} align="center">
        {title}
      </Text>
      <Text variant="small" tone="neutral" align="center">
        {hint}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  zone: {
    minHeight: 160,
    borderRadius: 16,
    borderWidth: 2,
    padding: 16,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
