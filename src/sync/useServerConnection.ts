import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useConnectivity} from '../context/connectivityContext';
import {useServices} from '../context/servicesContext';
import {useSession} from '../context/sessionContext';
import {useSocketEvent} from '../hooks/useSocketEvent';
import {useGetSessionQuery} from '../services/sessionApi';

const REACHABILITY_POLL_MS = 5000;

/** Keeps the socket open. Reading the session tells a revoked token from an unreachable server. */
export function useServerConnection(): void {
  const {socket} = useServices();
  const {token} = useSession();
  const connectivity = useConnectivity();
  const hasNetwork = connectivity !== 'offline';
  const {refetch} = useGetSessionQuery(undefined, {
    pollingInterval: connectivity === 'unreachable' ? REACHABILITY_POLL_MS : 0,
  });

  useSocketEvent('connect_error', () => void refetch());
  useSocketEvent('disconnect', () => void refetch());

  useEffect(() => {
    if (hasNetwork) {
      socket.open(token);
      return () => socket.close();
    }
  }, [socket, token, hasNetwork]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active' && hasNetwork) {
        socket.open(token);
        void refetch();
      }
    });
    return () => subscription.remove();
  }, [refetch, socket, token, hasNetwork]);
}
