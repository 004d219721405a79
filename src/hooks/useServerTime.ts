import {useNavigation} from '@react-navigation/native';
import {getCalendarDate} from '@seamlane/contract';
import {useEffect, useState} from 'react';
import {useSession} from '../context/sessionContext';
import {useAppSelector} from './useStore';

/**
 * Returns the server's clock in Unix milliseconds, and renders the caller again every `intervalMs`
 * while its screen is focused.
 */
export function useServerTime(intervalMs: number): number {
  const navigation = useNavigation();
  const clockOffsetMs = useAppSelector(state => state.connection.clockOffsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);
  useEffect(() => {
    function updateTime() {
      if (navigation.isFocused()) {
        setDeviceTime(Date.now());
      }
    }
    const timer = setInterval(updateTime, intervalMs);
    const removeListener = navigation.addListener('focus', updateTime);
    return () => {
      clearInterval(timer);
      removeListener();
    };
  }, [navigation, intervalMs]);
  return deviceTime + clockOffsetMs;
}

/** Returns today's calendar date in the business's time zone. */
export function useToday(): string {
  return getCalendarDate(useServerTime(60_000), useSession().business?.timeZone);
}
