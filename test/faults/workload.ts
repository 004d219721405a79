import {randomUUID} from 'node:crypto';
import {createSocket} from '@seamlane/client';
import {isRetryable, STEP_KINDS} from '@seamlane/contract';
import {chatRoutes} from '@seamlane/contract/chat';
import {fileRoutes} from '@seamlane/contract/files';
import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {staffRoutes} from '@seamlane/contract/staff';
import {stepRoutes} from '@seamlane/contract/steps';
import {stockRequestRoutes} from '@seamlane/contract/stock-requests';
import {isAxiosError} from 'axios';
import {range} from 'es-toolkit';
import {createOwner, createStaff} from '../../dev/support/accounts';
import {generateAddress} from '../support/codes';
import {buildOrderFields} from '../support/orders';
import {SHIPMENT} from '../support/steps';
import {buildAcceptance, buildHoldInput, buildVariants, createStockItem} from '../support/stock';
import {waitUntil} from '../support/waitUntil';

export const INITIAL_QUANTITY = 10_000;
export const HOLD_QUANTITY = 10;

const CONCURRENCY = 4;
/** A limit for the whole test would let a fast machine reach it before the last fault. */
const MAX_ORDERS_PER_RUN = 100;
const RETRY_TIMEOUT_MS = 60_000;

/** Spreads requests over `servers` as a load balancer does, and repeats each until it has an answer. */
function createRetryingSender(servers, onFailure) {
  let attemptCount = 0;

  async function attemptRequest(user, route, input) {
    const client = servers[attemptCount++ % servers.length].createClient(user);
    const response = await client.send(route, input).catch(error => {
      if (!isAxiosError(error)) {
        throw error;
      }
      return {status: 0};
    });
    if (isRetryable(response)) {
      onFailure(route);
      return undefined;
    }
    return response;
  }

  return async (user, route, input) => {
    const headers = {'Idempotency-Key': randomUUID()};
    const response = await waitUntil(
      () => attemptRequest(user, route, {...input, headers}),
      RETRY_TIMEOUT_MS,
    );
    // A 409 means that a rival won, or that an attempt whose response was lost had succeeded.
    if (response.status >= 300 && response.status !== 409) {
      throw new Error(`${route.path} answered ${JSON.stringify(response.body)}`);
    }
    return response.body;
  };
}

async function awardOrder({sendRequest, staff, owners, acknowledged}) {
  const {orderId} = await sendRequest(staff, orderRoutes.createOrder, {body: buildOrderFields()});
  acknowledged.orderIds.push(orderId);
  const {threads} = await sendRequest(staff, offerRoutes.offerOrder, {
    params: {orderId},
    body: {businessIds: owners.map(owner => owner.businessId), responseHours: 24},
  });
  const outcomes = await Promise.all(
    owners.map(async owner => {
      const {threadId} = threads.find(thread => thread.businessId === owner.businessId);
      const {error} = await sendRequest(owner, offerRoutes.acceptOffer, {params: {threadId}});
      return {owner, orderId, threadId, error};
    }),
  );
  const winners = outcomes.filter(outcome => !outcome.error);
  acknowledged.wonThreadIds.push(...winners.map(winner => winner.threadId));
  return winners[0];
}

async function shareFile({sendRequest, acknowledged}, {owner, threadId}) {
  const content = randomUUID();
  const {id} = await sendRequest(owner, fileRoutes.uploadFile, {
    query: {kind: 'document'},
    file: new File([content], 'notes.txt'),
  });
  acknowledged.files.push({id, content});
  const {clientId} = await sendRequest(owner, chatRoutes.sendMessage, {
    params: {threadId},
    body: {clientId: randomUUID(), fileIds: [id]},
  });
  acknowledged.messageIds.push(clientId);
}

async function holdStock({sendRequest, staff, acknowledged}, {owner, orderId}) {
  const {id} = await sendRequest(
    staff,
    stockRequestRoutes.requestStockHold,
    buildHoldInput(owner.item, orderId, HOLD_QUANTITY),
  );
  await sendRequest(owner, stockRequestRoutes.answerStockRequest, {
    params: {requestId: id},
    body: buildAcceptance(),
  });
  acknowledged.holdIds.push(id);
}

async function shipOrder({sendRequest, acknowledged}, {owner, threadId}) {
  for (const stepKind of STEP_KINDS.slice(0, -1)) {
    await sendRequest(owner, stepRoutes.completeStep, {params: {threadId, stepKind}});
  }
  await sendRequest(owner, stepRoutes.shipOrder, {params: {threadId}, body: SHIPMENT});
  acknowledged.shippedThreadIds.push(threadId);
}

async function inviteColleague({sendRequest, staff, acknowledged}) {
  const {email} = await sendRequest(staff, staffRoutes.inviteStaff, {
    body: {name: 'Noor Haddad', email: generateAddress(), language: 'en'},
  });
  acknowledged.mailRecipients.push(email);
}

/** Collects message ids as the clients do: from events, and by fetching after each connection. */
function subscribeToMessages({sendRequest, staff, acknowledged}, serverUrl) {
  const messageIds = new Set();
  const socket = createSocket(serverUrl);
  socket.subscribe('message.created', ({message}) => messageIds.add(message.clientId));
  socket.subscribe('connect', async () => {
    for (const threadId of [...acknowledged.wonThreadIds]) {
      const {items} = await sendRequest(staff, chatRoutes.listOfficeMessages, {params: {threadId}});
      items.forEach(message => messageIds.add(message.clientId));
    }
  });
  socket.open(staff.token);
  return {messageIds, close: socket.close};
}

/** Takes orders from creation to a stock hold, and every second one to shipment. */
export async function createWorkload(servers, subscriberUrls) {
  const failedRoutes = [];
  const owners = [await createOwner(servers[0]), await createOwner(servers[0])];
  for (const owner of owners) {
    owner.item = await createStockItem(owner, {variants: buildVariants({M: INITIAL_QUANTITY})});
  }
  const workload = {
    owners,
    staff: await createStaff(servers[0]),
    sendRequest: createRetryingSender(servers, route => failedRoutes.push(route)),
    acknowledged: {
      orderIds: [],
      wonThreadIds: [],
      shippedThreadIds: [],
      messageIds: [],
      holdIds: [],
      files: [],
      mailRecipients: [],
    },
  };
  let orderCount = 0;
  let orderLimit = 0;

  async function processOrders() {
    while (orderCount < orderLimit) {
      const orderIndex = orderCount++;
      const winner = await awardOrder(workload);
      await shareFile(workload, winner);
      await inviteColleague(workload);
      await holdStock(workload, winner);
      if (orderIndex % 2 === 0) {
        await shipOrder(workload, winner);
      }
    }
  }

  return {
    ...workload,
    subscribers: subscriberUrls.map(url => subscribeToMessages(workload, url)),
    /** Processes orders while `operation` runs, then completes those in progress. */
    async runDuring(operation) {
      orderLimit = orderCount + MAX_ORDERS_PER_RUN;
      await Promise.all([
        ...range(CONCURRENCY).map(processOrders),
        operation().finally(() => (orderLimit = orderCount)),
      ]);
    },
    async waitForOrders(count) {
      const expectedCount = Math.min(orderCount + count, orderLimit);
      await waitUntil(() => orderCount >= expectedCount, RETRY_TIMEOUT_MS);
    },
    /** Resolves after `count` more attempts have failed, of `route` or else of any route. */
    async waitForFailures(count, route?) {
      const startIndex = failedRoutes.length;
      await waitUntil(
        () =>
          failedRoutes.slice(startIndex).filter(failed => !route || failed === route).length >=
          count,
      );
    },
    finish() {
      isFinishing = true;
      return completion;
    },
  };
}
