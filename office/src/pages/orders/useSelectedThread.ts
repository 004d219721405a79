import type {OfficeThread} from '@seamlane/contract/orders';
import {useState} from 'react';
import {useListParams} from '../../components/list/useListParams';

/**
 * Selects the thread of the URL's `thread` parameter, else the pinned one, else the winner's.
 * Pin a thread once the user types in it, so that a rival's acceptance does not replace it.
 */
export function useSelectedThread(threads: OfficeThread[]) {
  const {params} = useListParams();
  const [pinnedThreadId, pinThread] = useState<string>();
  // `threads` is sorted by state, so its first element changes while the page is open.
  const [initialThreadId, setInitialThreadId] = useState<string>();
  if (initialThreadId === undefined && threads[0]) {
    setInitialThreadId(threads[0].threadId);
  }
  const findThread = (threadId?: string) => threads.find(thread => thread.threadId === threadId);
  const winnerThread = threads.find(thread => thread.offerState === 'accepted');
  return {
    thread:
      findThread(params.thread ?? pinnedThreadId) ?? winnerThread ?? findThread(initialThreadId),
    pinThread,
  };
}
