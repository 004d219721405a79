import {StyleSheet} from 'react-native';
import {useTheme} from '../context/themeContext';
import {applyOpacity} from '../utils/theme';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Column} from './Layout';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  action?: {label: string; onPress: () => void};
}

export function EmptyState({icon, message, action}: EmptyStateProps) {
  return (
    <Column align="center" justify="center" style={styles.container}>
      <Icon name={icon} size={48} color={applyOpacity(useTheme().colors.muted, 0.6)} />
      <Text tone="muted" align="center">
        {message}
      </Text>
      {action && <Button isCompact variant="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, paddingHorizontal: 32, paddingVertical: 48},
});
