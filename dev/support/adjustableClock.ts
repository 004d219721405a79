import {milliseconds, type Duration} from 'date-fns';

/** A clock that runs at normal speed from an adjustable offset. */
export function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(duration: Duration) {
      offsetMs += milliseconds(duration);
    },
    setTime(instant: Date | string) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    reset() {
      offsetMs = 0;
    },
  };
}
