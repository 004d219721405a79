import {getCalendarDate} from '@seamlane/contract';
import {useEffect, useState} from 'react';
import {useSession} from '../context/sessionContext';
import {useAppSelector} from './useStore';

/** Returns the server's clock in Unix milliseconds, and renders the caller again every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const clockOffsetMs = useAppSelector(state => state.connection.clockOffsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return deviceTime + clockOffsetMs;
}

/** Returns today's calendar date in the business's time zone. */
export function useToday(): string {
  return getCalendarDate(useServerTime(60_000), useSession().business?.timeZone);
}
