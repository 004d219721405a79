import {getGrouping, type MessageWindow} from '@seamlane/client/chat';
import type {Message} from '@seamlane/contract/chat';
import {FlashList, type FlashListRef, type ListRenderItemInfo} from '@shopify/flash-list';
import {useImperativeHandle, useRef, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View, type NativeScrollEvent} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Column} from '../../../components/Layout';
import {useTheme} from '../../../context/themeContext';
import type {QueuedMessage} from '../../../features/outboxSlice';
import {GUTTER, MIN_TOUCH_SIZE} from '../../../utils/theme';
import {MessageRow} from './MessageRow';
import {QueuedMessageRow} from './QueuedMessageRow';

/** Within this fraction of its height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.3;
const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  animateAutoScrollToBottom: false,
};

type Entry = Message | QueuedMessage;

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

/** A queued message keeps its key once it is stored. */
const getEntryKey = (entry: Entry) =>
  'seq' in entry ? (entry.clientId ?? String(entry.seq)) : entry.clientId;
const getEntryType = (entry: Entry) => ('seq' in entry ? entry.kind : 'queued');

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
  const {t} = useTranslation(['chat', 'common']);
  const {colors} = useTheme();
  const list = useRef<FlashListRef<Entry>>(null);
  const listHeight = useRef(0);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [initialIndex] = useState(() =>
    messages.findIndex(({seq}) => seq === (matchedSeq ?? firstUnreadSeq)),
  );
  const isFollowing = matchedSeq === undefined && isAtEnd;
  const scrollToEnd = () => void list.current?.scrollToEnd({animated: false});
  useImperativeHandle(ref, () => ({scrollToEnd}));

  const entries: Entry[] = [...messages, ...queuedMessages];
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

  function renderEntry({item: entry, index}: ListRenderItemInfo<Entry>) {
    const grouping = getGrouping(entry, entries[index - 1]);
    return 'seq' in entry ? (
      <MessageRow
        {...grouping}
        message={entry}
        isRead={entry.seq <= peerReadSeq}
        isFirstUnread={entry.seq === firstUnreadSeq}
        isHighlighted={entry.seq === matchedSeq}
      />
    ) : (
      <QueuedMessageRow {...grouping} message={entry} />
    );
  }

  return (
    <Column role="region" aria-label={t('messages')} flex={1} gap={0}>
      {retryLoad && <Button variant="link" label={t('loadFailed')} onPress={retryLoad} />}
      <FlashList
        ref={list}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        getItemType={getEntryType}
        initialScrollIndex={initialIndex === -1 ? undefined : Math.max(initialIndex - 1, 0)}
        maintainVisibleContentPosition={matchedSeq === undefined ? SCROLL_BEHAVIOR : undefined}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        onEndReached={loadNewer}
        onEndReachedThreshold={1}
        onScroll={event => setIsAtEnd(isNearEnd(event.nativeEvent))}
        onLayout={event => keepEndVisible(event.nativeEvent.layout.height)}
        ListHeaderComponent={
          <View style={styles.header}>
            {hasOlder && !retryLoad && (
              <ActivityIndicator aria-label={t('common:loading')} color={colors.primaryText} />
            )}
          </View>
        }
        contentContainerStyle={styles.content}
      />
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
