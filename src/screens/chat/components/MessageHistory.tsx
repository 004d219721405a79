import {useIsFocused} from '@react-navigation/native';
import {
  EMPTY_MESSAGE_PAGE,
  getSurroundingRange,
  useMessageWindow,
  useReadMark,
} from '@seamlane/client/chat';
import type {MessagePage} from '@seamlane/contract/chat';
import {differenceBy} from 'es-toolkit';
import {useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {QueryView} from '../../../components/QueryView';
import {useIsOnline} from '../../../context/connectivityContext';
import type {QueuedMessage} from '../../../features/outboxSlice';
import {useAppDispatch} from '../../../hooks/useStore';
import {
  fetchMessagePage,
  useGetRecentMessagesQuery,
  useListMessagesQuery,
  useMarkThreadReadMutation,
} from '../../../services/chatApi';
import {useChat} from '../chatContext';
import {ChatSkeleton} from '../skeleton';
import {useQueuedMessages} from '../useOutbox';
import {MessageList, type MessageListProps} from './MessageList';

type ListControls = Pick<MessageListProps, 'ref' | 'onShowLatest'>;

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function useIsScreenVisible(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return useIsFocused() && appState !== 'background';
}

function useThreadWindow(page: MessagePage) {
  const {threadId} = useChat();
  const dispatch = useAppDispatch();
  return useMessageWindow(page, bound => dispatch(fetchMessagePage(threadId, bound)));
}

function LatestList({
  page,
  queuedMessages,
  isFetched,
  ...controls
}: ListControls & {page: MessagePage; queuedMessages: QueuedMessage[]; isFetched: boolean}) {
  const {threadId} = useChat();
  const [markThreadRead] = useMarkThreadReadMutation();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const messageWindow = useThreadWindow(page);
  const firstUnreadSeq = useReadMark({
    page,
    messages: messageWindow.messages,
    side: 'supplier',
    isReading: isFetched && isOnline && isVisible,
    markRead: seq => void markThreadRead({params: {threadId}, body: {seq}}),
  });

  return (
    <MessageList
      {...controls}
      messageWindow={messageWindow}
      // A message whose acknowledgement was lost is both stored and still queued.
      queuedMessages={differenceBy(queuedMessages, page.items, message => message.clientId)}
      peerReadSeq={page.peerReadSeq}
      firstUnreadSeq={firstUnreadSeq}
    />
  );
}

/** The end of the chat, kept live, followed by the queued messages. */
export function LatestMessages(controls: ListControls) {
  const query = useGetRecentMessagesQuery(useChat().threadId);
  const queuedMessages = useQueuedMessages();
  const [mountTime] = useState(Date.now);
  // Queued messages show even when the chat has never loaded on this device.
  const fallbackPage = queuedMessages.length > 0 ? EMPTY_MESSAGE_PAGE : undefined;

  return (
    <QueryView
      query={{...query, currentData: query.currentData ?? fallbackPage}}
      skeleton={<ChatSkeleton />}>
      {page => (
        <LatestList
          {...controls}
          page={page}
          queuedMessages={queuedMessages}
          isFetched={(query.fulfilledTimeStamp ?? 0) >= mountTime}
        />
      )}
    </QueryView>
  );
}

function MatchedList({page, seq, ...controls}: ListControls & {page: MessagePage; seq: number}) {
  const messageWindow = useThreadWindow(page);
  return (
    <MessageList
      {...controls}
      messageWindow={messageWindow}
      queuedMessages={[]}
      peerReadSeq={page.peerReadSeq}
      matchedSeq={seq}
    />
  );
}

/** The part of the chat around the search result `seq`. */
export function MatchedMessages({seq, ...controls}: ListControls & {seq: number}) {
  const {threadId} = useChat();
  const query = useListMessagesQuery({params: {threadId}, query: getSurroundingRange(seq)});
  return (
    <QueryView query={query} skeleton={<ChatSkeleton />}>
      {page => <MatchedList {...controls} page={page} seq={seq} />}
    </QueryView>
  );
}
