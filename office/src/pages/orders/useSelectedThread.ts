import type {OfficeThread} from '@seamlane/contract/orders';
import {useState} from 'react';
import {useListParams} from '../../components/list/useListParams';

/** Returns the thread of the URL's `thread` parameter, else the winner's, else the first one shown. */
export function useSelectedThread(threads: OfficeThread[]): OfficeThread | undefined {
  const {params} = useListParams();
  // `threads` is sorted by state, and a change of order must not switch the chat being typed in.
  const [initialThreadId, setInitialThreadId] = useState<string>();
  if (initialThreadId === undefined && threads[0]) {
    setInitialThreadId(threads[0].threadId);
  }
  return (
    threads.find(thread => thread.threadId === params.thread) ??
    threads.find(thread => thread.offerState === 'accepted') ??
    threads.find(thread => thread.threadId === initialThreadId)
  );
}
