import type {Message, MessageOfKind} from '@seamlane/contract/chat';
import type {StoredFile} from '@seamlane/contract/files';
import {escapeRegExp} from 'es-toolkit';

const MAX_LEADING_CHARACTERS = 24;

export type PriceMessage = MessageOfKind<'quote' | 'price_request' | 'price_reply'>;

export function isPriceMessage(message: Message): message is PriceMessage {
  return ['quote', 'price_request', 'price_reply'].includes(message.kind);
}

export function getMessageFiles(message: Message): StoredFile[] {
  return message.kind === 'photo' || message.kind === 'file' ? message.payload.files : [];
}

/** Splits a search result's text and file names around the first occurrence of `term`. */
export function buildExcerpt(message: Message, term: string) {
  const fileNames = message.kind === 'file' ? message.payload.files.map(file => file.name) : [];
  const text = [message.body, ...fileNames].filter(Boolean).join(' · ');
  const matchIndex = text.search(new RegExp(escapeRegExp(term), 'i'));
  if (matchIndex === -1) {
    return {before: '', match: '', after: text};
  }
  const leadingCharacters = [...text.slice(0, matchIndex).replaceAll('\n', ' ')];
  const ellipsis = leadingCharacters.length > MAX_LEADING_CHARACTERS ? '…' : '';
  return {
    before: ellipsis + leadingCharacters.slice(-MAX_LEADING_CHARACTERS).join(''),
    match: text.slice(matchIndex, matchIndex + term.length),
    after: text.slice(matchIndex + term.length),
  };
}
