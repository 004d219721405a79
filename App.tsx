import {useEffect, useState, type ComponentType, type PropsWithChildren} from 'react';
import type {Services} from './models/services';
import {AppProviders} from './src/context/AppProviders';
import {RootNavigator} from './src/navigations/rootNavigator';
import {loadStore, type AppStore} from './store';

interface AppProps {
  services: Services;
  /** The platform's own wrapper around the screens. */
  Frame: ComponentType<PropsWithChildren>;
}

export function App({services, Frame}: AppProps) {
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    void loadStore(services).then(setStore);
  }, [services]);

  return (
    store && (
      <AppProviders services={services} store={store}>
        <Frame>
          <RootNavigator />
        </Frame>
      </AppProviders>
    )
  );
}
