import {getGrouping, type MessageWindow} from '@seamlane/client/chat';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useImperativeHandle, useRef, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type NativeScrollEvent} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Column} from '../../../components/Layout';
import {Spinner} from '../../../components/Spinner';
import type {QueuedMessage} from '../../../features/outboxSlice';
import {createRequiredContext} from '../../../utils/createRequiredContext';
import {GUTTER, MIN_TOUCH_SIZE} from '../../../utils/theme';
import type {ChatEntry} from '../chatContext';
import {MessageRow} from './MessageRow';

/** Within this fraction of its height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.3;
/** FlashList's default on a phone. Its browser default of 500 mounts and measures a third more rows. */
const DRAW_DISTANCE = 250;
const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  animateAutoScrollToBottom: false,
};

export interface MessageListHandle {
  scrollToEnd: () => void;
}

export interface MessageListProps {
  ref?: Ref<MessageListHandle>;
  messageWindow: MessageWindow;
  queuedMessages: QueuedMessage[];
  peerReadSeq: number;
  firstUnreadSeq?: number;
  /** The search result to scroll to and highlight. */
  matchedSeq?: number;
  onShowLatest: () => void;
}

/** Rows read this instead of props, because a new `renderItem` makes FlashList render every cell. */
const [RowsContext, useRows] = createRequiredContext<
  Pick<MessageListProps, 'peerReadSeq' | 'firstUnreadSeq' | 'matchedSeq'> & {entries: ChatEntry[]}
>('RowsContext');

function EntryRow({entry}: {entry: ChatEntry}) {
  const {entries, peerReadSeq, firstUnreadSeq, matchedSeq} = useRows();
  const isStored = 'seq' in entry;
  return (
    <MessageRow
      {...getGrouping(entry, entries[entries.lastIndexOf(entry) - 1])}
      message={entry}
      isRead={isStored && entry.seq <= peerReadSeq}
      isFirstUnread={isStored && entry.seq === firstUnreadSeq}
      isHighlighted={isStored && entry.seq === matchedSeq}
    />
  );
}

const renderEntry = ({item}: {item: ChatEntry}) => <EntryRow entry={item} />;
/** A queued message keeps its key and its type once it is stored. */
const getEntryKey = (entry: ChatEntry) =>
  'seq' in entry ? (entry.clientId ?? String(entry.seq)) : entry.clientId;
const getEntryType = (entry: ChatEntry) => ('seq' in entry ? entry.kind : 'text');

function isNearEnd({contentOffset, contentSize, layoutMeasurement}: NativeScrollEvent) {
  const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distance <= layoutMeasurement.height * FOLLOW_THRESHOLD;
}

export function MessageList({
  ref,
  messageWindow: {messages, hasOlder, loadOlder, loadNewer, retryLoad},
  queuedMessages,
  peerReadSeq,
  firstUnreadSeq,
  matchedSeq,
  onShowLatest,
}: MessageListProps) {
  const {t} = useTranslation('chat');
  const list = useRef<FlashListRef<ChatEntry>>(null);
  const listHeight = useRef(0);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [initialIndex] = useState(() =>
    messages.findIndex(({seq}) => seq === (matchedSeq ?? firstUnreadSeq)),
  );
  const isFollowing = matchedSeq === undefined && isAtEnd;
  const scrollToEnd = () => void list.current?.scrollToEnd({animated: false});
  useImperativeHandle(ref, () => ({scrollToEnd}));

  const entries: ChatEntry[] = [...messages, ...queuedMessages];
  if (entries.length === 0) {
    return <EmptyState icon="chat-outline" message={t('empty')} />;
  }

  /** The keyboard and a growing composer shrink the list from below. */
  function keepEndVisible(height: number) {
    if (isFollowing && height < listHeight.current) {
      scrollToEnd();
    }
    listHeight.current = height;
  }

  return (
    <Column role="region" aria-label={t('messages')} flex={1} gap={0}>
      {retryLoad && <Button variant="link" label={t('loadFailed')} onPress={retryLoad} />}
      <RowsContext value={{entries, peerReadSeq, firstUnreadSeq, matchedSeq}}>
        <FlashList
          ref={list}
          data={entries}
          renderItem={renderEntry}
          keyExtractor={getEntryKey}
          getItemType={getEntryType}
          drawDistance={DRAW_DISTANCE}
          initialScrollIndex={initialIndex === -1 ? undefined : Math.max(initialIndex - 1, 0)}
          maintainVisibleContentPosition={matchedSeq === undefined ? SCROLL_BEHAVIOR : undefined}
          onStartReached={loadOlder}
          onStartReachedThreshold={1}
          onEndReached={loadNewer}
          onEndReachedThreshold={1}
          onScroll={event => setIsAtEnd(isNearEnd(event.nativeEvent))}
          onLayout={event => keepEndVisible(event.nativeEvent.layout.height)}
          ListHeaderComponent={hasOlder && !retryLoad ? Spinner : View}
          ListHeaderComponentStyle={styles.header}
          contentContainerStyle={styles.content}
        />
      </RowsContext>
      {!isFollowing && (
        <Card style={styles.latestButton}>
          <IconButton
            icon="arrow-down"
            tone="primary"
            label={t('showLatest')}
            onPress={onShowLatest}
          />
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: 8},
  header: {height: 28, justifyContent: 'flex-end'},
  latestButton: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    padding: 0,
    borderRadius: MIN_TOUCH_SIZE,
  },
});
