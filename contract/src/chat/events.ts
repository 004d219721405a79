import type {ClientEvent, ThreadReference} from '../api/socket';
import {idSchema} from '../values/strings';
import {messageInputSchema, messageSchema, type Message} from './schemas';

export type ChatSide = 'supplier' | 'hq';

export interface ChatServerEvents {
  'message.created': ThreadReference & {message: Message};
  /** The user `userId` has read the thread up to `seq`. */
  'thread.read': ThreadReference & {side: ChatSide; userId: string; seq: number};
}

export const sendMessageEvent = {
  name: 'message.send',
  permission: 'chat.post',
  payload: messageInputSchema.safeExtend({threadId: idSchema}),
  response: messageSchema,
} as const satisfies ClientEvent;
