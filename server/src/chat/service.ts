import {randomUUID} from 'node:crypto';
import type {Page} from '@seamlane/contract';
import {
  seqSchema,
  type Message,
  type MessageInput,
  type MessageSearch,
} from '@seamlane/contract/chat';
import {uniq} from 'es-toolkit';
import * as z from 'zod';
import {linkFiles} from '../files/linkService';
import {notifyMessage, readMessageNotifications} from '../notifications/notifyService';
import type {Actor, OfficeActor, SupplierActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {buildPage, parseCursor} from '../platform/database/cursor';
import {requireThread} from '../threads/access';
import {emitToThread} from '../threads/events';
import {deduplicateMessage, getChatSide, postClientMessage} from './postingService';
import {selectMatchingMessages} from './queries';
import {advanceStaffReadMark, advanceSupplierReadMark, lockChat} from './readMarkQueries';

const searchCursorSchema = z.tuple([seqSchema]);

/** Text alone takes one statement and no explicit transaction. */
function postInput(context: Context, actor: Actor, threadId: string, input: MessageInput) {
  const {fileIds, ...content} = input;
  if (fileIds.length === 0) {
    return postClientMessage(context, actor, threadId, {...content, kind: 'text', payload: null});
  }
  return runTransaction(context, async transaction => {
    // A message never changes its files, so nothing looks this record id up again.
    const holder = {recordId: randomUUID(), audience: 'thread', audienceId: threadId} as const;
    const files = await linkFiles(transaction, actor, holder, uniq(fileIds));
    const kind = files.every(file => file.kind === 'photo') ? 'photo' : 'file';
    return postClientMessage(transaction, actor, threadId, {...content, kind, payload: {files}});
  });
}

export function sendSupplierMessage(
  context: Context,
  actor: SupplierActor,
  threadId: string,
  input: MessageInput,
): Promise<Message> {
  return deduplicateMessage(context, actor, {threadId, clientId: input.clientId}, () =>
    postInput(context, actor, threadId, input),
  );
}

export function sendOfficeMessage(
  context: Context,
  actor: OfficeActor,
  threadId: string,
  input: MessageInput,
): Promise<Message> {
  return deduplicateMessage(context, actor, {threadId, clientId: input.clientId}, () =>
    runTransaction(context, async transaction => {
      const message = await postInput(transaction, actor, threadId, input);
      await notifyMessage(transaction, {...message, threadId, senderName: actor.name});
      return message;
    }),
  );
}

export async function searchMessages(
  context: Context,
  actor: Actor,
  threadId: string,
  {search, cursor, limit}: MessageSearch,
): Promise<Page<Message>> {
  await requireThread(context, actor, threadId);
  const messages = await selectMatchingMessages(context.database, threadId, {
    search,
    beforeSeq: parseCursor(searchCursorSchema, cursor)?.[0],
    limit: limit + 1,
  });
  return buildPage(messages, limit, message => [message.seq]);
}

/** Moves the actor's read mark forward to `requestedSeq`, or to the last message if that is lower. */
export async function markThreadRead(
  context: Context,
  actor: Actor,
  threadId: string,
  requestedSeq: number,
): Promise<void> {
  const {orderId} = await requireThread(context, actor, threadId);
  const {userId} = actor;
  const side = getChatSide(actor);
  await runTransaction(context, async transaction => {
    const chat = await lockChat(transaction.database, threadId);
    const seq = Math.min(requestedSeq, chat?.lastSeq ?? 0);
    const hasMoved =
      side === 'hq'
        ? await advanceStaffReadMark(transaction.database, threadId, seq)
        : await advanceSupplierReadMark(transaction.database, threadId, seq, userId);
    if (!hasMoved) {
      return;
    }
    const readMark = {threadId, orderId, side, userId, seq};
    if (side === 'supplier') {
      await readMessageNotifications(transaction, readMark);
    }
    await emitToThread(transaction, threadId, 'thread.read', readMark);
  });
}
