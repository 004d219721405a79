import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ScreenParams} from '../../../models/navigation';
import {DeleteAccountScreen} from '../../screens/settings/deleteAccount.screen';
import {SettingsScreen} from '../../screens/settings/settings.screen';

const Stack = createNativeStackNavigator<ScreenParams>();

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
