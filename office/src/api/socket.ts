import {useWindowEvent} from '@mantine/hooks';
import {createSocket, type SocketListeners} from '@seamlane/client';
import {debounce, throttle} from 'es-toolkit';
import {useEffect, useState} from 'react';
import {refreshLiveQueries} from './queryClient';

export const socket = createSocket(window.location.origin);

const REFRESH_THROTTLE_MS = 1000;
const DISCONNECT_NOTICE_DELAY_MS = 3000;

const REFRESH_EVENTS: (keyof SocketListeners)[] = [
  'connect',
  'disconnect',
  'business.updated',
  'message.created',
  'offer.updated',
  'order.updated',
  'quote.updated',
  'step.updated',
  'stock.updated',
  'stockRequest.updated',
  'techPack.updated',
  'thread.read',
];

/** Keeps the socket open and refreshes what is on screen when anything changes. */
export function useLiveUpdates(token: string): void {
  useWindowEvent('online', () => socket.open(token));
  useEffect(() => {
    const refreshQueries = throttle(() => void refreshLiveQueries(), REFRESH_THROTTLE_MS);
    const unsubscribers = REFRESH_EVENTS.map(name => socket.subscribe(name, refreshQueries));
    socket.open(token);
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      refreshQueries.cancel();
      socket.close();
    };
  }, [token]);
}

/** True once the socket has been down for `DISCONNECT_NOTICE_DELAY_MS`, until it reconnects. */
export function useIsDisconnected(): boolean {
  const [isDisconnected, setIsDisconnected] = useState(false);
  useEffect(() => {
    const scheduleNotice = debounce(() => setIsDisconnected(true), DISCONNECT_NOTICE_DELAY_MS);
    function clearNotice() {
      scheduleNotice.cancel();
      setIsDisconnected(false);
    }
    const unsubscribers = [
      socket.subscribe('disconnect', scheduleNotice),
      socket.subscribe('connect', clearNotice),
    ];
    // The socket starts closed, and a failed first attempt emits no `disconnect`.
    scheduleNotice();
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      scheduleNotice.cancel();
    };
  }, []);
  return isDisconnected;
}
