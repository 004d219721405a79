import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useContext, useEffect, useMemo, useState} from 'react';
import {StatusBar} from 'react-native';
import {CrashBoundary} from '../components/CrashBoundary';
import {useServices} from '../context/servicesContext';
import {SessionContext} from '../context/sessionContext';
import {useTheme} from '../context/themeContext';
import {SessionSync} from '../sync/SessionSync';
import {AuthStack} from './auth/stack';
import {preloadScreens} from './deferScreen';
import {
  getPathState,
  getScreenState,
  SIGNED_IN_LINKS,
  SIGNED_OUT_LINKS,
  URL_SCHEME,
} from './linking';
import {RootDrawer} from './rootDrawer';
import {usePendingLink} from './usePendingLink';

const DOCUMENT_TITLE = {formatter: () => 'Seamlane'};

function useNavigationTheme() {
  const {colors, scheme} = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.primaryText,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.cardBorder,
        notification: colors.danger,
      },
    }),
    [colors, scheme],
  );
}

export function RootNavigator() {
  const session = useContext(SessionContext);
  const theme = useNavigationTheme();
  const prefixes = [URL_SCHEME, useServices().serverUrl];
  const pendingState = usePendingLink(session !== null, prefixes);
  const [hasCrashed, setHasCrashed] = useState(false);
  const linkedState = session?.role === 'applicant' ? getScreenState('Application') : pendingState;
  // After a crash, the link that opened the app could lead straight back to the failing screen.
  const signedInState = hasCrashed ? getScreenState('Orders') : linkedState;
  const [launchToken] = useState(session?.token);
  const linking = {
    prefixes,
    config: session ? SIGNED_IN_LINKS : SIGNED_OUT_LINKS,
    getStateFromPath: session ? getPathState : undefined,
    // A phone reports the launch link until the app is closed, so a later session would open it again.
    getInitialURL: session?.token === launchToken ? undefined : () => null,
  };

  useEffect(preloadScreens, []);

  return (
    <CrashBoundary onReset={() => setHasCrashed(true)}>
      <NavigationContainer
        // Each user starts with a fresh navigation history.
        key={session?.user.id}
        theme={theme}
        documentTitle={DOCUMENT_TITLE}
        initialState={session ? signedInState : undefined}
        linking={linking}>
        <StatusBar barStyle={session || theme.dark ? 'light-content' : 'dark-content'} />
        {session ? <RootDrawer /> : <AuthStack />}
        {session && <SessionSync />}
      </NavigationContainer>
    </CrashBoundary>
  );
}
