import {createDrawerNavigator, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {useTranslation} from 'react-i18next';
import {DrawerContent} from './drawerContent';
import {HomeStack} from './home/stack';

const Drawer = createDrawerNavigator();

const renderDrawerContent = (props: DrawerContentComponentProps) => <DrawerContent {...props} />;

export function RootDrawer() {
  const {t} = useTranslation();
  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      // A swipe from the edge is the system's back gesture, so only the menu button opens the drawer.
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: {width: 300, overflow: 'hidden'},
        swipeEdgeWidth: 0,
        overlayAccessibilityLabel: t('closeMenu'),
      }}>
      <Drawer.Screen name="Home" component={HomeStack} />
    </Drawer.Navigator>
  );
}
