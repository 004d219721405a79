import {KeyboardAvoidingView, Platform, type ViewProps} from 'react-native';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';

/**
 * Pads its content above the keyboard. On edge-to-edge Android, `KeyboardAvoidingView` keeps the
 * height of the system bars as padding after the keyboard hides, so it is disabled then.
 */
export function KeyboardInsetView(props: ViewProps) {
  const isEnabled = useIsKeyboardVisible() || Platform.OS === 'ios';
  return <KeyboardAvoidingView behavior="padding" enabled={isEnabled} {...props} />;
}
