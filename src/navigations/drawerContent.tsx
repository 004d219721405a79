import {useDrawerStatus, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {hasPermission} from '@seamlane/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../components/Icon';
import {Column, Divider} from '../components/Layout';
import {Mark} from '../components/Mark';
import type {Action} from '../components/SwipeActions';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useSession} from '../context/sessionContext';
import {useTheme} from '../context/themeContext';
import {useOpenScreen} from '../hooks/useOpenScreen';
import {SignOutSheet} from '../screens/layout/SignOutSheet';
import {applyOpacity} from '../utils/theme';

const DESTINATIONS = [
  {screen: 'Orders', labelKey: 'home', icon: 'home-outline', permission: 'account.manage'},
  {screen: 'Profile', labelKey: 'profile', icon: 'factory', permission: 'profile.read'},
  {
    screen: 'Performance',
    labelKey: 'performance',
    icon: 'chart-box-outline',
    permission: 'performance.read',
  },
  {
    screen: 'Notifications',
    labelKey: 'notifications',
    icon: 'bell-outline',
    permission: 'account.manage',
  },
] as const;

function DrawerRow({label, icon, tone, onPress}: Action) {
  const {tones} = useTheme();
  const isClosed = useDrawerStatus() === 'closed';
  return (
    <Touchable
      tabIndex={isClosed ? -1 : 0}
      onPress={onPress}
      style={[styles.row, tone && {backgroundColor: applyOpacity(tones[tone])}]}>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="strong" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

export function DrawerContent({state, navigation}: DrawerContentComponentProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {user, business, role} = useSession();
  const openScreen = useOpenScreen();
  const isClosed = useDrawerStatus() === 'closed';
  const [isSigningOut, setIsSigningOut] = useState(false);
  const focusedName = state.routes[0] && getFocusedRouteNameFromRoute(state.routes[0]);
  const activeScreen = DESTINATIONS.find(({screen}) => screen === focusedName)?.screen ?? 'Orders';

  function openDestination(screen: (typeof DESTINATIONS)[number]['screen']) {
    navigation.closeDrawer();
    // Batched with closeDrawer, this would replace the browser's history entry instead of pushing one.
    requestAnimationFrame(() => openScreen(screen));
  }

  return (
    <Column aria-hidden={isClosed} flex={1} gap={0} style={{paddingBottom: insets.bottom}}>
      <Column
        align="center"
        gap={10}
        style={[styles.head, {backgroundColor: colors.primary, paddingTop: insets.top + 28}]}>
        <View style={[styles.ring, {borderColor: applyOpacity(colors.onPrimary, 0.5)}]}>
          <Mark size={64} />
        </View>
        <Text variant="heading" tone="onPrimary" align="center" numberOfLines={2}>
          {user.name}
        </Text>
        {business?.name ? (
          <View style={[styles.businessPill, {backgroundColor: applyOpacity(colors.shadow, 0.2)}]}>
            <Text variant="captionStrong" tone="onPrimary" align="center" numberOfLines={2}>
              {business.name}
            </Text>
          </View>
        ) : null}
      </Column>
      <ScrollView contentContainerStyle={styles.rows}>
        {DESTINATIONS.filter(({permission}) => hasPermission(role, permission)).map(
          ({screen, labelKey, icon}) => (
            <DrawerRow
              key={screen}
              label={t(labelKey)}
              icon={icon}
              tone={screen === activeScreen ? 'primary' : undefined}
              onPress={() => openDestination(screen)}
            />
          ),
        )}
      </ScrollView>
      <Divider />
      <View style={styles.rows}>
        <DrawerRow
          label={t('signOut')}
          icon="logout"
          tone="danger"
          onPress={() => setIsSigningOut(true)}
        />
      </View>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  head: {paddingHorizontal: 20, paddingBottom: 24},
  ring: {borderWidth: 3, borderRadius: 44, padding: 8},
  businessPill: {borderRadius: 14, paddingHorizontal: 12, paddingVertical: 5},
  rows: {padding: 12, gap: 4},
  row: {
    minHeight: 50,
    borderRadius: 15,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
});
