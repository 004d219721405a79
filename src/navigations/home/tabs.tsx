import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../../components/Icon';
import {usePermission} from '../../context/sessionContext';
import {useTheme} from '../../context/themeContext';
import {OrdersScreen} from '../../screens/orders/orders.screen';
import {applyOpacity, FONT_FAMILY, MAX_CONTENT_WIDTH} from '../../utils/theme';
import {SettingsStack} from '../settings/stack';
import {screenLayout} from '../navigatorProps';
import {StockStack} from '../stock/stack';
import {TeamStack} from '../team/stack';

const TAB_BAR_HEIGHT = 70;

const Tab = createBottomTabNavigator();

function createTabOptions(
  title: string,
  activeIcon: IconName,
  idleIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({focused, color}) => (
      <View style={[styles.icon, focused && {backgroundColor: applyOpacity(color, 0.12)}]}>
        <Icon name={focused ? activeIcon : idleIcon} size={22} color={color} />
      </View>
    ),
  };
}

export function HomeTabs() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const canReadStock = usePermission('stock.read');
  const canManageTeam = usePermission('team.manage');

  return (
    <Tab.Navigator
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primaryText,
        tabBarInactiveTintColor: colors.muted,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [
          styles.bar,
          {
            height: TAB_BAR_HEIGHT + insets.bottom,
            paddingHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2),
            boxShadow: `0 -4px 10px ${applyOpacity(colors.shadow, 0.06)}`,
          },
        ],
      }}>
      <Tab.Screen
        name="Orders"
        component={OrdersScreen}
        options={createTabOptions(t('orders'), 'clipboard-text', 'clipboard-text-outline')}
      />
      {canReadStock && (
        <Tab.Screen
          name="StockTab"
          component={StockStack}
          options={createTabOptions(t('stock'), 'tshirt-crew', 'tshirt-crew-outline')}
        />
      )}
      {canManageTeam && (
        <Tab.Screen
          name="TeamTab"
          component={TeamStack}
          options={createTabOptions(t('team'), 'account-group', 'account-group-outline')}
        />
      )}
      <Tab.Screen
        name="SettingsTab"
        component={SettingsStack}
        options={createTabOptions(t('settings'), 'cog', 'cog-outline')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 0, paddingTop: 6},
  icon: {width: 56, height: 30, borderRadius: 12, alignItems: 'center', justifyContent: 'center'},
  label: {fontFamily: FONT_FAMILY, fontSize: 12, lineHeight: 16, fontWeight: '700', marginTop: 3},
});
