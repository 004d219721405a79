import type {RealtimeSocket} from '@seamlane/client';
import {isRetryable} from '@seamlane/contract';
import type {AppStore} from '../../store';
import {queuedMessageUpdated} from '../features/outboxSlice';
import {advanceDelivery} from './advanceDelivery';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Sends the signed-in user's queued messages, one at a time per thread so that they are stored in
 * order. Returns a function that stops it.
 */
export function startOutboxSender(store: AppStore, socket: RealtimeSocket): () => void {
  const sendingThreadIds = new Set<string>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let isStopped = false;

  function listSendableMessages() {
    const {auth, outbox} = store.getState();
    return outbox.messages.filter(
      message => !isStopped && message.senderId === auth.session?.user.id && !message.failure,
    );
  }

  function scheduleRetry(threadId: string) {
    const timer = setTimeout(() => {
      retryTimers.delete(threadId);
      sendQueuedMessages();
    }, retryDelayMs);
    retryTimers.set(threadId, timer);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function cancelRetries() {
    retryTimers.forEach(timer => clearTimeout(timer));
    retryTimers.clear();
    retryDelayMs = MIN_RETRY_DELAY_MS;
  }

  async function drainThread(threadId: string) {
    const findNextMessage = () => listSendableMessages().find(next => next.threadId === threadId);
    sendingThreadIds.add(threadId);
    for (let message = findNextMessage(); message; message = findNextMessage()) {
      const failure = await store.dispatch(advanceDelivery(message));
      if (!failure) {
        retryDelayMs = MIN_RETRY_DELAY_MS;
      } else if (isRetryable(failure) || failure.code === 'unauthenticated') {
        scheduleRetry(threadId);
        break;
      } else {
        store.dispatch(queuedMessageUpdated({clientId: message.clientId, failure}));
      }
    }
    sendingThreadIds.delete(threadId);
  }

  function sendQueuedMessages() {
    for (const {threadId} of listSendableMessages()) {
      if (!sendingThreadIds.has(threadId) && !retryTimers.has(threadId)) {
        void drainThread(threadId);
      }
    }
  }

  const unsubscribeFromStore = store.subscribe(sendQueuedMessages);
  const unsubscribeFromSocket = socket.subscribe('connect', () => {
    cancelRetries();
    sendQueuedMessages();
  });
  sendQueuedMessages();

  return () => {
    isStopped = true;
    cancelRetries();
    unsubscribeFromStore();
    unsubscribeFromSocket();
  };
}
