import {milliseconds, type Duration} from 'date-fns';

/**
 * A clock that runs at normal speed from an adjustable offset. It never repeats an instant, so records
 * that a fast machine creates within one millisecond still sort in the order of their creation.
 */
export function createAdjustableClock() {
  let offsetMs = 0;
  let lastRealTimeMs = 0;

  function getRealTimeMs() {
    lastRealTimeMs = Math.max(Date.now(), lastRealTimeMs + 1);
    return lastRealTimeMs;
  }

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
