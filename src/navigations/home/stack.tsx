import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {hasPermission} from '@seamlane/contract';
import type {ScreenParams} from '../../../models/navigation';
import {useSession} from '../../context/sessionContext';
import {deferScreen} from '../deferScreen';
import {STACK_PROPS} from '../navigatorProps';
import {HomeTabs} from './tabs';

const AiFillScreen = deferScreen('AiFillScreen');
const ApplicationScreen = deferScreen('ApplicationScreen');
const NotificationsScreen = deferScreen('NotificationsScreen');
const OfferDetailScreen = deferScreen('OfferDetailScreen');
const OrderDetailScreen = deferScreen('OrderDetailScreen');
const PerformanceScreen = deferScreen('PerformanceScreen');
const EditProfileScreen = deferScreen('EditProfileScreen');
const ProfileScreen = deferScreen('ProfileScreen');
const EditStockItemScreen = deferScreen('EditStockItemScreen');
const NewStockItemScreen = deferScreen('NewStockItemScreen');
const StockImportScreen = deferScreen('StockImportScreen');

const Stack = createNativeStackNavigator<ScreenParams & {Tabs: undefined}>();

const getThreadId = ({params}: {params: {threadId: string}}) => params.threadId;

/** The tabs, and the screens that cover them. A role has only the screens that it is permitted. */
export function HomeStack() {
  const {role} = useSession();
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Tabs" component={HomeTabs} />
      <Stack.Screen name="OfferDetail" component={OfferDetailScreen} getId={getThreadId} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} getId={getThreadId} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      {hasPermission(role, 'application.edit') && (
        <Stack.Screen name="Application" component={ApplicationScreen} />
      )}
      {hasPermission(role, 'performance.read') && (
        <Stack.Screen name="Performance" component={PerformanceScreen} />
      )}
      {hasPermission(role, 'profile.edit') && (
        <>
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="AiFill" component={AiFillScreen} />
        </>
      )}
      {hasPermission(role, 'stock.edit') && (
        <>
          <Stack.Screen name="NewStockItem" component={NewStockItemScreen} />
          <Stack.Screen name="EditStockItem" component={EditStockItemScreen} />
          <Stack.Screen name="StockImport" component={StockImportScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
