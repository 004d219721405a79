import {createContext, useContext} from 'react';

/** `unreachable` means that the device has a network but the server does not answer. */
export const ConnectivityContext = createContext<'online' | 'offline' | 'unreachable'>('online');

export const useConnectivity = () => useContext(ConnectivityContext);

export const useIsOnline = () => useConnectivity() === 'online';
