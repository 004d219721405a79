import type {ChatSide, Message, MessagePage} from '@seamlane/contract/chat';
import {useEffect, useEffectEvent, useState} from 'react';

interface ReadMarkOptions {
  page: MessagePage;
  /** The loaded messages, which can reach further back than `page`. */
  messages: Message[];
  side: ChatSide;
  /** The chat is visible, and `page` has been fetched since it opened. */
  isReading: boolean;
  markRead: (seq: number) => void;
}

function findFirstUnreadSeq(messages: Message[], {readSeq, lastSeq}: MessagePage, side: ChatSide) {
  const peerSide = side === 'hq' ? 'supplier' : 'hq';
  return messages.find(
    ({seq, senderKind}) => seq > readSeq && seq <= lastSeq && senderKind === peerSide,
  )?.seq;
}

/** Marks the other side's messages as read, and returns the first seq that was unread on opening. */
export function useReadMark({page, messages, side, isReading, markRead}: ReadMarkOptions) {
  const [openingPage, setOpeningPage] = useState<MessagePage>();
  if (isReading && !openingPage) {
    setOpeningPage(page);
  }

  const startsAfterReadMark = (page.items[0]?.seq ?? 1) > page.readSeq + 1;
  const hasUnread = startsAfterReadMark || findFirstUnreadSeq(page.items, page, side) !== undefined;
  const reportRead = useEffectEvent(markRead);
  useEffect(() => {
    if (isReading && hasUnread) {
      reportRead(page.lastSeq);
    }
  }, [isReading, hasUnread, page.lastSeq]);

  return findFirstUnreadSeq(messages, openingPage ?? page, side);
}
