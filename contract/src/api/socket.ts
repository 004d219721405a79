import type * as z from 'zod';
import type {ChatServerEvents} from '../chat/events';
import type {NotificationServerEvents} from '../notifications/events';
import type {OfferState} from '../vocabulary/codes';
import type {ApiFailure} from './errors';
import type {Permission} from './permissions';

/** Clients connect over WebSocket only, with `auth: {token}`. */
export const SOCKET_PATH = '/api/socket';

/** The response header that carries the server's clock, in Unix milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

export interface ThreadReference {
  threadId: string;
  orderId: string;
}

/** The payload of each server-to-client event. Most name a record for the client to fetch again. */
export interface ServerEvents extends ChatServerEvents, NotificationServerEvents {
  /** A thread's offer, or the order behind it, changed. */
  'offer.updated': ThreadReference & {state: OfferState};
  /** Sent to staff only. */
  'order.updated': {orderId: string};
  'step.updated': ThreadReference;
  'quote.updated': ThreadReference;
  'techPack.updated': ThreadReference;
  /** `itemId` is null when many items changed. */
  'stock.updated': {businessId: string; itemId: string | null};
  'stockRequest.updated': {businessId: string; requestId: string};
  /** Sent to the user whose import is being applied. */
  'stockImport.progressed': {importId: string; fraction: number};
  /** A business's review status, profile or team changed. */
  'business.updated': {businessId: string};
  /** The recipient's role or set of visible orders changed. */
  'access.updated': {userId: string};
}

export type ServerEventName = keyof ServerEvents;
export type ServerEventListeners = {
  [Name in ServerEventName]: (payload: ServerEvents[Name]) => void;
};

/** The acknowledgement of a client-to-server event. */
export type Acknowledgement<Data> = {ok: true; data: Data} | {ok: false; error: ApiFailure};

/** A client-to-server event. The server acknowledges it with `response`. */
export interface ClientEvent {
  name: string;
  permission: Permission;
  payload: z.ZodType;
  response: z.ZodType;
}
