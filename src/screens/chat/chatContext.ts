import type {Message, MessageOfKind} from '@seamlane/contract/chat';
import type {StoredFile} from '@seamlane/contract/files';
import type {Pricing} from '@seamlane/contract/quotes';
import type {QueuedMessage} from '../../features/outboxSlice';
import {createRequiredContext} from '../../utils/createRequiredContext';

export type ChatEntry = Message | QueuedMessage;

/** The panel holds the open sheet or viewer, because the list recycles the rows that open them. */
export type Overlay =
  | {type: 'viewer'; files: StoredFile[]; initialIndex: number}
  | {type: 'copy'; body: string; createdAt: string}
  | {type: 'discard'; clientId: string}
  | {type: 'quote'; priceReply?: MessageOfKind<'price_reply'>}
  | {type: 'priceReply'; requestId: string; quantity: number};

export const [ChatContext, useChat] = createRequiredContext<{
  threadId: string;
  pricing: Pricing | undefined;
  canQuote: boolean;
  openOverlay: (overlay: Overlay) => void;
}>('ChatContext');
