import {useEffect, useState} from 'react';
import type {Services} from './models/services';
import {AppProviders} from './src/context/AppProviders';
import {RootNavigator} from './src/navigations/rootNavigator';
import {loadStore, type AppStore} from './store';

export function App({services}: {services: Services}) {
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    void loadStore(services).then(setStore);
  }, [services]);

  return (
    store && (
      <AppProviders services={services} store={store}>
        <RootNavigator />
      </AppProviders>
    )
  );
}
