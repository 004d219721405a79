import {useEffect, useState} from 'react';
import {Linking} from 'react-native';
import {getPathState} from './linking';

/** Holds the destination of a link that was opened while signed out, until sign-in. */
export function usePendingLink(isSignedIn: boolean, prefixes: string[]) {
  const [url, setUrl] = useState<string | null>(null);
  const [startedSignedOut] = useState(!isSignedIn);

  useEffect(() => {
    if (startedSignedOut) {
      void Linking.getInitialURL().then(setUrl);
    }
  }, [startedSignedOut]);

  useEffect(() => {
    if (isSignedIn) {
      return () => setUrl(null);
    }
    const subscription = Linking.addEventListener('url', event => setUrl(event.url));
    return () => subscription.remove();
  }, [isSignedIn]);

  const prefix = prefixes.find(candidate => url?.startsWith(candidate));
  return url && prefix ? getPathState(url.slice(prefix.length)) : undefined;
}
