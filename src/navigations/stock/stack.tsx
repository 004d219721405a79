import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ScreenParams} from '../../../models/navigation';
import {deferScreen} from '../deferScreen';
import {STACK_PROPS} from '../navigatorProps';

const StockScreen = deferScreen('StockScreen');
const StockItemScreen = deferScreen('StockItemScreen');
const StockRequestsScreen = deferScreen('StockRequestsScreen');

const Stack = createNativeStackNavigator<ScreenParams>();

export function StockStack() {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Stock" component={StockScreen} />
      <Stack.Screen name="StockItem" component={StockItemScreen} />
      <Stack.Screen name="StockRequests" component={StockRequestsScreen} />
    </Stack.Navigator>
  );
}
