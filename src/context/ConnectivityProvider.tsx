import {useEffect, type PropsWithChildren} from 'react';
import {networkChanged} from '../features/connectionSlice';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {ConnectivityContext} from './connectivityContext';
import {useServices} from './servicesContext';

export function ConnectivityProvider({children}: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const {subscribeToNetwork} = useServices();
  const {hasNetwork, isServerReachable} = useAppSelector(state => state.connection);

  useEffect(
    () => subscribeToNetwork(isConnected => dispatch(networkChanged(isConnected))),
    [dispatch, subscribeToNetwork],
  );

  const serverStatus = isServerReachable ? 'online' : 'unreachable';
  return (
    <ConnectivityContext value={hasNetwork ? serverStatus : 'offline'}>
      {children}
    </ConnectivityContext>
  );
}
