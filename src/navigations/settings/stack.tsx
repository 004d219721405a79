import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ScreenParams} from '../../../models/navigation';
import {deferScreen} from '../deferScreen';
import {STACK_PROPS} from '../navigatorProps';

const DeleteAccountScreen = deferScreen('DeleteAccountScreen');
const SettingsScreen = deferScreen('SettingsScreen');

const Stack = createNativeStackNavigator<ScreenParams>();

export function SettingsStack() {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
