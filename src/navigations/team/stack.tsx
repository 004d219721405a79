import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ScreenParams} from '../../../models/navigation';
import {deferScreen} from '../deferScreen';
import {STACK_PROPS} from '../navigatorProps';

const TeamScreen = deferScreen('TeamScreen');
const TeamMemberScreen = deferScreen('TeamMemberScreen');

const Stack = createNativeStackNavigator<ScreenParams>();

export function TeamStack() {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="TeamMember" component={TeamMemberScreen} />
    </Stack.Navigator>
  );
}
