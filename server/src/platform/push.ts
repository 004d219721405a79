import type {PushMessage} from '@seamlane/contract/notifications';
import type {Context} from './context';

interface Push {
  userId: string;
  /** The tokens of the user's registered devices. Never empty. */
  pushTokens: string[];
  message: PushMessage;
}

export interface PushSender {
  /** Nothing may leave the server before `transaction` commits: emit on it, or enqueue a job. */
  send(transaction: Context, pushes: Push[]): void | Promise<void>;
}

/** Reaches running apps through their own sockets. It cannot wake an app that is closed. */
export const socketPushSender: PushSender = {
  send({realtime}, pushes) {
    for (const {userId, message} of pushes) {
      realtime.emit({userIds: [userId]}, 'push.received', message);
    }
  },
};
