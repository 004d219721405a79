import {useDocumentVisibility} from '@mantine/hooks';
import {getSurroundingRange, useMessageWindow, useReadMark} from '@seamlane/client/chat';
import {chatRoutes, type MessagePage} from '@seamlane/contract/chat';
import {callRoute} from '../../api/callRoute';
import {useRouteMutation, useRouteQuery} from '../../api/hooks';
import {QueryView} from '../../components/QueryView';
import {MessageList, type MessageListProps} from './MessageList';
import {useRecentMessages} from './useRecentMessages';

type HistoryProps = Pick<MessageListProps, 'ref' | 'threadId' | 'pricing' | 'onShowLatest'>;

function MessageHistory({
  page,
  marksRead = false,
  ...listProps
}: HistoryProps & {page: MessagePage; marksRead?: boolean; matchedSeq?: number}) {
  const params = {threadId: listProps.threadId};
  const markRead = useRouteMutation(chatRoutes.markOfficeThreadRead);
  const isVisible = useDocumentVisibility() === 'visible';
  const messageWindow = useMessageWindow(page, query =>
    callRoute(chatRoutes.listOfficeMessages, {params, query}),
  );
  const firstUnreadSeq = useReadMark({
    page,
    messages: messageWindow.messages,
    side: 'hq',
    isReading: marksRead && isVisible,
    markRead: seq => markRead.mutate({params, body: {seq}}),
  });

  return (
    <MessageList
      {...listProps}
      messageWindow={messageWindow}
      peerReadSeq={page.peerReadSeq}
      firstUnreadSeq={firstUnreadSeq}
    />
  );
}

/** The end of the chat, kept live. */
export function LatestMessages(props: HistoryProps) {
  const query = useRecentMessages(props.threadId);
  return (
    <QueryView query={query}>
      {page => <MessageHistory {...props} page={page} marksRead={query.isFetchedAfterMount} />}
    </QueryView>
  );
}

/** The part of the chat around the search result `seq`. */
export function MatchedMessages({seq, ...props}: HistoryProps & {seq: number}) {
  const query = useRouteQuery(chatRoutes.listOfficeMessages, {
    params: {threadId: props.threadId},
    query: getSurroundingRange(seq),
  });
  return (
    <QueryView query={query}>
      {page => <MessageHistory {...props} page={page} matchedSeq={seq} />}
    </QueryView>
  );
}
