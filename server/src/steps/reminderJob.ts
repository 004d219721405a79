import {notifyThreads} from '../notifications/notifyService';
import {runTransaction, type Context} from '../platform/context';
import {claimDueSteps} from './queries';

/** In the business's time zone, so that no reminder arrives at midnight. */
const EARLIEST_REMINDER_HOUR = 8;

/** Notifies suppliers of a current step that is due by tomorrow, once for each date that it is given. */
export function remindDueSteps(context: Context): Promise<void> {
  return runTransaction(context, async transaction => {
    const {database, clock} = transaction;
    const groups = await claimDueSteps(database, EARLIEST_REMINDER_HOUR, clock.now());
    for (const {stepKind, date, threadIds} of groups) {
      await notifyThreads(transaction, threadIds, {
        code: 'step_due',
        values: {step: `step.${stepKind}`, date},
        destination: 'steps',
      });
    }
  });
}
