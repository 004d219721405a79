import type {Message} from '@seamlane/contract/chat';
import {differenceInMinutes, isSameDay} from 'date-fns';

const MAX_GROUP_INTERVAL_MINUTES = 10;

/** A stored message, or a queued one, which has no seq yet. */
type ChatEntry = Pick<Message, 'createdAt' | 'senderId'> & {seq?: number};

export interface Grouping {
  /** A day separator precedes the entry. */
  startsDay: boolean;
  /** The entry is the first of a run from one sender. */
  startsGroup: boolean;
}

/** Looks at one neighbour only, so a row costs the same in a chat of any length. */
export function getGrouping(entry: ChatEntry, previous: ChatEntry | undefined): Grouping {
  if (!previous) {
    // A separator on a page boundary would vanish with the next page and shift the list.
    return {startsDay: (entry.seq ?? 1) === 1, startsGroup: true};
  }
  const startsDay = !isSameDay(entry.createdAt, previous.createdAt);
  const intervalMinutes = differenceInMinutes(entry.createdAt, previous.createdAt);
  return {
    startsDay,
    startsGroup:
      startsDay ||
      entry.senderId !== previous.senderId ||
      intervalMinutes > MAX_GROUP_INTERVAL_MINUTES,
  };
}
