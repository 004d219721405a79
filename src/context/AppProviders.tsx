import {createI18n, resolveLanguage} from '@seamlane/contract';
import {useEffect, useMemo, useState, type PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {MenuProvider} from 'react-native-popup-menu';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import type {Services} from '../../models/services';
import type {AppStore} from '../../store';
import {ToastHost} from '../components/Toast';
import {useAppSelector} from '../hooks/useStore';
import {namespaces} from '../i18n';
import {THEMES} from '../utils/theme';
import {ConnectivityProvider} from './ConnectivityProvider';
import {ServicesContext, useServices} from './servicesContext';
import {SessionContext} from './sessionContext';
import {ThemeContext} from './themeContext';

function PreferencesProvider({children}: PropsWithChildren) {
  const {locale} = useServices();
  const settings = useAppSelector(state => state.settings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const language = settings.language ?? resolveLanguage(locale.languageTag);
  const [i18n] = useState(() => createI18n(namespaces, language));

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <ThemeContext value={THEMES[settings.theme === 'system' ? systemScheme : settings.theme]}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </ThemeContext>
  );
}

function SessionProvider({children}: PropsWithChildren) {
  const {crashReporter} = useServices();
  const {token, session} = useAppSelector(state => state.auth);
  const userId = session?.user.id ?? null;
  useEffect(() => crashReporter.setUserId(userId), [crashReporter, userId]);

  const value = useMemo(() => (token && session ? {...session, token} : null), [token, session]);
  return <SessionContext value={value}>{children}</SessionContext>;
}

export function AppProviders({
  services,
  store,
  children,
}: PropsWithChildren<{services: Services; store: AppStore}>) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PreferencesProvider>
          <ConnectivityProvider>
            <SessionProvider>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <MenuProvider>{children}</MenuProvider>
                <ToastHost />
              </SafeAreaProvider>
            </SessionProvider>
          </ConnectivityProvider>
        </PreferencesProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
