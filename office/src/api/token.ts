import {useSyncExternalStore} from 'react';
import {queryClient} from './queryClient';

const STORAGE_KEY = 'seamlane.office.token';

const listeners = new Set<() => void>();
let currentToken = localStorage.getItem(STORAGE_KEY);

export function getToken(): string | null {
  return currentToken;
}

/** Signs in with `token`, or signs out when it is null. */
export function setToken(token: string | null): void {
  currentToken = token;
  if (token === null) {
    localStorage.removeItem(STORAGE_KEY);
  } else {
    localStorage.setItem(STORAGE_KEY, token);
  }
  queryClient.clear();
  listeners.forEach(listener => listener());
}

function subscribeToToken(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useToken(): string | null {
  return useSyncExternalStore(subscribeToToken, getToken);
}
