import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ScreenParams} from '../../../models/navigation';
import {StockScreen} from '../../screens/stock/stock.screen';
import {StockItemScreen} from '../../screens/stock/stockItem.screen';
import {StockRequestsScreen} from '../../screens/stockRequests/stockRequests.screen';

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
