import {randomUUID} from 'node:crypto';
import {chatRoutes} from '@seamlane/contract/chat';
import {fileRoutes} from '@seamlane/contract/files';
import {quoteRoutes} from '@seamlane/contract/quotes';
import {isBefore, subHours} from 'date-fns';
import {CONVERSATIONS} from './conversations';
import {drawGarment} from './drawings';

/** Messages younger than this are left unread. */
const UNREAD_HOURS = 6;

async function uploadAttachments(sender, {photos = [], document}) {
  const route = sender.businessId ? fileRoutes.uploadFile : fileRoutes.uploadOfficeFile;
  const uploadFile = (kind, name, content) =>
    sender.call(route, {query: {kind}, file: new File([content], name)});
  if (document) {
    return [await uploadFile('document', document.name, document.content)];
  }
  return Promise.all(
    photos.map(async ([kind, colour]) =>
      uploadFile('photo', `${kind}.png`, await drawGarment(kind, colour)),
    ),
  );
}

const ROUTES_BY_ACTION = {
  quote: quoteRoutes.sendQuote,
  approve: quoteRoutes.approveQuote,
  reject: quoteRoutes.rejectQuote,
  requestPrice: quoteRoutes.requestPrice,
  replyWithPrice: quoteRoutes.replyToPriceRequest,
};

async function loadConversation(server, senders, threadId, entries) {
  // Collects the ids of the latest quote and price request, which decisions and replies refer to.
  const params = {threadId};
  for (const [hoursAgo, senderKey, action, content = {}] of entries) {
    const sender = senders[senderKey];
    const messageRoute = sender.businessId ? chatRoutes.sendMessage : chatRoutes.sendOfficeMessage;
    server.clock.setTime(subHours(Date.now(), hoursAgo));
    const files = await uploadAttachments(sender, content);
    const message = await sender.call(ROUTES_BY_ACTION[action] ?? messageRoute, {
      params,
      body: {
        clientId: randomUUID(),
        currency: 'USD',
        fileIds: files.map(file => file.id),
        ...content,
      },
    });
    Object.assign(params, message?.payload);
  }
}

export async function loadChatSampleData(server, sample) {
  for (const [orderKey, entries] of Object.entries(CONVERSATIONS)) {
    const {threadId, owner} = sample.orders[orderKey];
    await loadConversation(server, {...sample, owner}, threadId, entries);
  }
}

/** Each loader backdates its own messages, which leaves seq out of time order. */
async function renumberMessagesByTime({database}) {
  // Moving every seq out of the way first keeps the primary key unique throughout.
  const offset = 1_000_000;
  await database.execute('UPDATE messages SET seq = seq + $1', [offset]);
  await database.execute(
    `WITH renumbered AS (
       UPDATE messages SET seq = ranked.new_seq
       FROM (
         SELECT thread_id, seq, row_number() OVER (PARTITION BY thread_id ORDER BY created_at, seq) AS new_seq
         FROM messages
       ) ranked
       WHERE (messages.thread_id, messages.seq) = (ranked.thread_id, ranked.seq)
       RETURNING ranked.*
     )
     UPDATE notifications SET message_seq = new_seq FROM renumbered
     WHERE notifications.thread_id = renumbered.thread_id AND message_seq = renumbered.seq - $1`,
    [offset],
  );
  await database.execute(
    `UPDATE thread_chats SET last_message_at = created_at FROM messages
     WHERE messages.thread_id = thread_chats.thread_id AND seq = last_seq`,
  );
}

/** Runs after every loader that writes messages: puts them in time order and reads the older ones. */
export async function finishSampleChats(server, {staff, orders}) {
  await renumberMessagesByTime(server.context);
  const cutoff = subHours(Date.now(), UNREAD_HOURS);
  for (const {threadId, owner} of Object.values(orders).filter(order => order.threadId)) {
    const params = {threadId};
    const {items} = await owner.call(chatRoutes.listMessages, {params, query: {}});
    const seq = items.findLast(message => isBefore(message.createdAt, cutoff))?.seq ?? 0;
    await owner.call(chatRoutes.markThreadRead, {params, body: {seq}});
    await staff.call(chatRoutes.markOfficeThreadRead, {params, body: {seq}});
  }
}
