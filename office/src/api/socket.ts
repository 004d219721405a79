import {createSocket, type SocketListeners} from '@seamlane/client';
import {throttle} from 'es-toolkit';
import {useEffect} from 'react';
import {refreshLiveQueries} from './queryClient';

export const socket = createSocket(window.location.origin);

const REFRESH_THROTTLE_MS = 1000;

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
