import type {SocketListeners} from '@seamlane/client';
import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../context/servicesContext';

/** In React 19.2, `useEffectEvent` keeps its first callback when the caller is a `memo` component. */
export function useSocketEvent<Name extends keyof SocketListeners>(
  name: Name,
  listener: SocketListeners[Name],
): void {
  const {socket} = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe(name, handleEvent), [socket, name]);
}
