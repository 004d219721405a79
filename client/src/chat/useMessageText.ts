import {formatCalendarDate, getCalendarDate} from '@seamlane/contract';
import type {Message, MessageOfKind} from '@seamlane/contract/chat';
import {isToday, isYesterday} from 'date-fns';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../useLanguage';

/** Returns functions that word the parts of a message in the reader's language. */
export function useMessageText() {
  const {t} = useTranslation('chat');
  const {t: translateSystemMessage} = useTranslation('systemMessages');
  const language = useLanguage();

  function describeDay(instant: string): string {
    if (isToday(instant)) {
      return t('today');
    }
    return isYesterday(instant)
      ? t('yesterday')
      : formatCalendarDate(getCalendarDate(instant), language);
  }

  return {
    /** Returns the label of the line above a message: its day, the unread marker or both. */
    describeSeparator: (
      instant: string,
      flags: {startsDay: boolean; isFirstUnread?: boolean},
    ): string =>
      compact([
        flags.startsDay && describeDay(instant),
        flags.isFirstUnread && t('unreadMarker'),
      ]).join(' · '),
    describeSender: ({senderName}: Message): string => senderName ?? t('formerMember'),
    /** Returns the heading of a question, an answer or a clarification. */
    describeKind: ({kind}: Message): string | undefined =>
      kind === 'question' || kind === 'answer' || kind === 'clarification'
        ? t(`kind.${kind}`)
        : undefined,
    describeSystemMessage: ({payload}: MessageOfKind<'system'>): string =>
      translateSystemMessage(payload.code, {...payload.values}),
  };
}
