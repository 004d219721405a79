import {useInterval} from '@mantine/hooks';
import {useState} from 'react';
import {getServerTime} from './callRoute';

/** Returns the server's clock in Unix milliseconds, updated every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const [now, setNow] = useState(getServerTime);
  useInterval(() => setNow(getServerTime()), intervalMs, {autoInvoke: true});
  return now;
}
