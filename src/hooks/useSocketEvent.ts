import type {SocketListeners} from '@seamlane/client';
import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../context/servicesContext';

export function useSocketEvent<Name extends keyof SocketListeners>(
  name: Name,
  listener: SocketListeners[Name],
): void {
  const {socket} = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe(name, handleEvent), [socket, name]);
}
