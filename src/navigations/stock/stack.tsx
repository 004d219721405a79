import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ScreenParams} from '../../../models/navigation';
import {deferScreen} from '../deferScreen';

const StockScreen = deferScreen('StockScreen');
const StockItemScreen = deferScreen('StockItemScreen');
const StockRequestsScreen = deferScreen('StockRequestsScreen');

const Stack = createNativeStackNavigator<ScreenParams>();

export function StockStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Stock" component={StockScreen} />
      <Stack.Screen name="StockItem" component={StockItemScreen} />
      <Stack.Screen name="StockRequests" component={StockRequestsScreen} />
    </Stack.Navigator>
  );
}
