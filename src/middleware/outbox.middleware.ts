import {createListenerMiddleware, type Middleware} from '@reduxjs/toolkit';
import {difference} from 'es-toolkit';
import type {FileStore} from '../../models/services';
import type {OutboxState} from '../features/outboxSlice';

function listFileKeys({messages, stagedAttachments}: OutboxState): string[] {
  const queuedAttachments = messages.flatMap(message => message.attachments);
  return [...stagedAttachments, ...queuedAttachments].map(attachment => attachment.key);
}

/** Deletes the stored content of each attachment that leaves the outbox. */
export function createOutboxMiddleware(fileStore: FileStore): Middleware {
  const {middleware, startListening} = createListenerMiddleware<{outbox: OutboxState}>();
  startListening({
    predicate: (_action, state, previousState) => state.outbox !== previousState.outbox,
    async effect(_action, listenerApi) {
      const previousKeys = listFileKeys(listenerApi.getOriginalState().outbox);
      const removedKeys = difference(previousKeys, listFileKeys(listenerApi.getState().outbox));
      await Promise.all(removedKeys.map(key => fileStore.remove(key)));
    },
  });
  return middleware as Middleware;
}
