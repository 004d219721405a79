import {getReadMarkUpdate} from '@seamlane/client/chat';
import {useEffect} from 'react';
import {useServices} from '../context/servicesContext';
import {useSession} from '../context/sessionContext';
import {useSocketEvent} from '../hooks/useSocketEvent';
import {useAppStore} from '../hooks/useStore';
import {receiveMessage, updateRecentMessages} from '../services/chatApi';
import {startOutboxSender} from './outboxSender';

/** Sends the outbox, and applies chat events to the cache whether or not their chat is open. */
export function useChatSync(): void {
  const store = useAppStore();
  const {socket} = useServices();
  const userId = useSession().user.id;

  useEffect(() => startOutboxSender(store, socket), [store, socket]);

  useSocketEvent('message.created', ({threadId, message}) =>
    store.dispatch(receiveMessage(threadId, message)),
  );
  useSocketEvent('thread.read', event => {
    const update = getReadMarkUpdate(event, {side: 'supplier', userId});
    store.dispatch(updateRecentMessages(event.threadId, update));
  });
}
