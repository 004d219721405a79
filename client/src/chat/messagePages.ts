import type {ChatServerEvents, ChatSide, Message, MessagePage} from '@seamlane/contract/chat';
import {unionBy} from 'es-toolkit';

/** Bounds the cached page of a thread. */
const MAX_RECENT_MESSAGES = 50;

export const EMPTY_MESSAGE_PAGE: MessagePage = {items: [], lastSeq: 0, readSeq: 0, peerReadSeq: 0};

/** Returns the union in seq order, or `messages` itself when `incoming` adds nothing. */
export function mergeMessages(messages: Message[], incoming: Message[]): Message[] {
  const merged = unionBy(messages, incoming, message => message.seq);
  return merged.length === messages.length
    ? messages
    : merged.sort((left, right) => left.seq - right.seq);
}

/** Returns the seq after which the first messages are missing, or undefined when none are. */
export function findGapStart(messages: Message[]): number | undefined {
  return messages.find(({seq}, index) => (messages[index + 1]?.seq ?? 0) > seq + 1)?.seq;
}

/** Every field only grows, so responses and events can be applied in any order. */
export function mergeRecentPage(page: MessagePage, update: Partial<MessagePage>): MessagePage {
  const {items, lastSeq, readSeq, peerReadSeq} = {...EMPTY_MESSAGE_PAGE, ...update};
  return {
    items: mergeMessages(items, page.items).slice(-MAX_RECENT_MESSAGES),
    lastSeq: Math.max(page.lastSeq, lastSeq, items.at(-1)?.seq ?? 0),
    readSeq: Math.max(page.readSeq, readSeq),
    peerReadSeq: Math.max(page.peerReadSeq, peerReadSeq),
  };
}

/** Returns what a `thread.read` event changes for `reader`. Staff share one read mark. */
export function getReadMarkUpdate(
  {side, userId, seq}: ChatServerEvents['thread.read'],
  reader: {side: ChatSide; userId?: string},
): Partial<MessagePage> {
  if (side !== reader.side) {
    return {peerReadSeq: seq};
  }
  return side === 'hq' || userId === reader.userId ? {readSeq: seq} : {};
}
