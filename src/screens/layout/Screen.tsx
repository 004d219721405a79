import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {DrawerActions, useIsFocused, useNavigation} from '@react-navigation/native';
import {useContext, useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/Button';
import {KeyboardInsetView} from '../../components/KeyboardInsetView';
import {Column, Row} from '../../components/Layout';
import {OverflowMenu} from '../../components/OverflowMenu';
import type {Action} from '../../components/SwipeActions';
import {Text} from '../../components/Text';
import {useConnectivity} from '../../context/connectivityContext';
import {useTheme} from '../../context/themeContext';
import {MAX_CONTENT_WIDTH, THEMES} from '../../utils/theme';
import {NotificationBell} from '../notifications/components/NotificationBell';

interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A tab's first screen has the drawer button and the bell. Other screens have a back button. */
  isTabRoot?: boolean;
  /** `IconButton`s with the `onPrimary` tone. */
  headerButtons?: ReactNode;
  menuActions?: Action[];
}

/** A link also mounts the screens beneath its destination, whose content would delay it. */
function MountOnFocus({children}: PropsWithChildren) {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) {
    setWasFocused(true);
  }
  return wasFocused ? children : null;
}

/** The frame of every signed-in screen: header, connection status, safe areas and keyboard avoidance. */
export function Screen({
  title,
  subtitle,
  isTabRoot,
  headerButtons,
  menuActions = [],
  children,
}: ScreenProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const connectivity = useConnectivity();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const dotColor = THEMES.dark.tones[connectivity === 'online' ? 'success' : 'warning'];

  return (
    <KeyboardInsetView style={[styles.screen, {backgroundColor: colors.page}]}>
      <View style={{backgroundColor: colors.primary, paddingTop: insets.top}}>
        <Row gap={0} style={[styles.contentColumn, styles.header]}>
          {isTabRoot ? (
            <IconButton
              icon="menu"
              tone="onPrimary"
              label={t('openMenu')}
              onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
            />
          ) : (
            <IconButton
              icon="arrow-left"
              tone="onPrimary"
              label={t('back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <Column flex={1} gap={0} style={styles.titles}>
            <Text role="heading" variant="header" tone="onPrimary" numberOfLines={1}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone="onPrimary" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          <View
            accessible
            role="img"
            aria-label={t(`connectivity.${connectivity}`)}
            style={[styles.dot, {backgroundColor: dotColor, borderColor: colors.onPrimary}]}
          />
          {headerButtons}
          {isTabRoot && <NotificationBell />}
          {menuActions.length > 0 && <OverflowMenu actions={menuActions} />}
        </Row>
      </View>
      {connectivity !== 'online' && (
        <View role="status" style={[styles.offlineBar, {backgroundColor: colors.warning}]}>
          <Text variant="captionStrong" align="center" style={{color: colors.page}}>
            {t(`connectivityBar.${connectivity}`)}
          </Text>
        </View>
      )}
      <View
        style={[styles.contentColumn, styles.body, !hasTabBar && {paddingBottom: insets.bottom}]}>
        <MountOnFocus>{children}</MountOnFocus>
      </View>
    </KeyboardInsetView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  contentColumn: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
  header: {padding: 6},
  titles: {paddingLeft: 6},
  dot: {width: 11, height: 11, borderRadius: 6, borderWidth: 1.5, marginHorizontal: 10},
  offlineBar: {paddingHorizontal: 16, paddingVertical: 5},
  body: {flex: 1},
});
