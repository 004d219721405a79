import type {SystemMessageCode, TextValues} from '@seamlane/contract';
import type {ChatSide, Message} from '@seamlane/contract/chat';
import type {DistributedPick} from 'type-fest';
import {isOfficeActor, type Actor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {isUniqueViolation} from '../platform/database/database';
import {ApiError} from '../platform/errors';
import {requireThread} from '../threads/access';
import {
  insertMessageIfPermitted,
  insertMessages,
  type InsertedMessage,
  type NewMessage,
} from './postingQueries';
import {selectMessageByClientId} from './queries';

type MessageContent = DistributedPick<Message, 'kind' | 'body' | 'payload'> &
  Partial<Pick<Message, 'clientId' | 'urgent'>>;

interface LabelledText {
  kind: 'text' | 'question' | 'answer' | 'clarification';
  body: string;
}

export function getChatSide(actor: Actor): ChatSide {
  return isOfficeActor(actor) ? 'hq' : 'supplier';
}

/** A null `actor` makes a system message. */
function buildMessage(context: Context, actor: Actor | null, content: MessageContent): NewMessage {
  return {
    clientId: null,
    senderKind: actor ? getChatSide(actor) : 'system',
    senderId: actor?.userId ?? null,
    senderName: actor?.name ?? null,
    urgent: false,
    createdAt: context.clock.now().toISOString(),
    ...content,
  };
}

function publishMessage(context: Context, newMessage: NewMessage, inserted: InsertedMessage) {
  const {threadId, orderId, seq, viewerIds} = inserted;
  const message: Message = {...newMessage, seq};
  const recipients = {userIds: viewerIds, staff: true};
  context.realtime.emit(recipients, 'message.created', {threadId, orderId, message});
  return message;
}

async function postToThreads(transaction: Context, threadIds: string[], message: NewMessage) {
  for (const inserted of await insertMessages(transaction.database, threadIds, message)) {
    publishMessage(transaction, message, inserted);
  }
}

/** Writes one system line into each thread, whatever the thread's state. */
export function postSystemMessages(
  transaction: Context,
  threadIds: string[],
  code: SystemMessageCode,
  values: TextValues = {},
): Promise<void> {
  const content = {kind: 'system', body: '', payload: {code, values}} as const;
  return postToThreads(transaction, threadIds, buildMessage(transaction, null, content));
}

/** Writes `text` from `actor` into one thread or several. The caller checks access and state. */
export function postMessage(
  transaction: Context,
  actor: Actor,
  threadIds: string | string[],
  text: LabelledText,
): Promise<void> {
  const message = buildMessage(transaction, actor, {...text, payload: null});
  return postToThreads(transaction, [threadIds].flat(), message);
}

/**
 * Posts in one statement, which also checks access and state. Throws a 404 or 409 error when that
 * check fails. Call it inside `deduplicateMessage`.
 */
export async function postClientMessage(
  context: Context,
  actor: Actor,
  threadId: string,
  content: MessageContent & {clientId: string},
): Promise<Message> {
  const message = buildMessage(context, actor, content);
  const inserted = await insertMessageIfPermitted(context.database, threadId, message);
  if (!inserted) {
    await requireThread(context, actor, threadId);
    throw new ApiError('thread_read_only');
  }
  return publishMessage(context, message, inserted);
}

/**
 * Runs `post`, or returns the message that an earlier attempt with the same `clientId` stored.
 * A repeat violates the unique index, or is refused because the state has changed since that attempt.
 */
export async function deduplicateMessage(
  context: Context,
  actor: Actor,
  {threadId, clientId}: {threadId: string; clientId: string},
  post: () => Promise<Message>,
): Promise<Message> {
  try {
    return await post();
  } catch (error) {
    const isDuplicate = isUniqueViolation(error, 'messages_one_per_client_id');
    if (!isDuplicate && !(error instanceof ApiError)) {
      throw error;
    }
    const storedMessage = await selectMessageByClientId(context.database, threadId, clientId);
    if (storedMessage?.senderId === actor.userId) {
      return storedMessage;
    }
    throw isDuplicate ? new ApiError('idempotency_key_reused') : error;
  }
}
