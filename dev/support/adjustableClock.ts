import {milliseconds, type Duration} from 'date-fns';

/** A clock that follows `getRealTimeMs` at an adjustable offset. */
export function createAdjustableClock(getRealTimeMs = Date.now) {
  let offsetMs = 0;
  return {
    now: () => new Date(getRealTimeMs() + offsetMs),
    advance(duration: Duration) {
      offsetMs += milliseconds(duration);
    },
    setTime(instant: Date | string) {
      offsetMs = new Date(instant).getTime() - getRealTimeMs();
    },
    reset() {
      offsetMs = 0;
    },
  };
}
