import {secondsInDay, secondsInHour, secondsInMinute} from 'date-fns/constants';
import {useTranslation} from 'react-i18next';

/** Returns a function that rounds seconds to minutes below 2 hours, hours below 2 days, else days. */
export function useFormatDuration() {
  const {t} = useTranslation('labels');
  return (seconds: number): string => {
    if (seconds < secondsInMinute) {
      return t('duration.underMinute');
    }
    if (seconds < 2 * secondsInHour) {
      return t('duration.minutes', {count: Math.round(seconds / secondsInMinute)});
    }
    if (seconds < 2 * secondsInDay) {
      return t('duration.hours', {count: Math.round(seconds / secondsInHour)});
    }
    return t('duration.days', {count: Math.round(seconds / secondsInDay)});
  };
}
