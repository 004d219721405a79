import type {Message, MessagePage} from '@seamlane/contract/chat';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {findGapStart, mergeMessages} from './messagePages';

type PageBound = {before: number} | {after: number};

export interface MessageWindow {
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  loadOlder: () => void;
  loadNewer: () => void;
  /** Repeats the request that failed last. It is undefined when that request succeeded. */
  retryLoad: (() => void) | undefined;
}

/**
 * Holds the messages of an open chat: every value that `seed` has had, the pages loaded by scrolling,
 * and the messages missed in between, which it fetches by itself.
 */
export function useMessageWindow(
  seed: MessagePage,
  fetchPage: (bound: PageBound) => Promise<MessagePage>,
): MessageWindow {
  const [state, setState] = useState({seed, messages: seed.items});
  const [failedBound, setFailedBound] = useState<PageBound>();
  const pendingBounds = useRef(new Set<string>());
  if (state.seed !== seed) {
    setState({seed, messages: mergeMessages(state.messages, seed.items)});
  }

  async function loadPage(bound: PageBound) {
    const key = JSON.stringify(bound);
    if (pendingBounds.current.has(key)) {
      return;
    }
    pendingBounds.current.add(key);
    setFailedBound(undefined);
    try {
      const {items} = await fetchPage(bound);
      setState(current => ({...current, messages: mergeMessages(current.messages, items)}));
    } catch {
      setFailedBound(bound);
    } finally {
      pendingBounds.current.delete(key);
    }
  }

  const {messages} = state;
  const gapStart = findGapStart(messages);
  const fillGap = useEffectEvent((after: number) => void loadPage({after}));
  useEffect(() => {
    if (gapStart !== undefined) {
      fillGap(gapStart);
    }
  }, [gapStart, seed]);

  const firstSeq = messages[0]?.seq ?? 1;
  const lastSeq = messages.at(-1)?.seq ?? 0;
  const hasOlder = firstSeq > 1;
  const hasNewer = lastSeq < seed.lastSeq;
  return {
    messages,
    hasOlder,
    hasNewer,
    loadOlder() {
      if (hasOlder) {
        void loadPage({before: firstSeq});
      }
    },
    loadNewer() {
      if (hasNewer) {
        void loadPage({after: lastSeq});
      }
    },
    retryLoad: failedBound && (() => void loadPage(failedBound)),
  };
}

const MESSAGES_BEFORE_MATCH = 25;

/** Returns the query of the page that has the message `seq` in its middle. */
export function getSurroundingRange(seq: number): {after: number} {
  return {after: Math.max(0, seq - MESSAGES_BEFORE_MATCH)};
}
