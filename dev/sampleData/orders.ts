import {addCalendarDays, getCalendarDate} from '@seamlane/contract';
import {fileRoutes} from '@seamlane/contract/files';
import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {subHours} from 'date-fns';
import {expireOffers} from '../../server/src/offers/expiryJob';
import {drawGarment} from './drawings';
import {STYLES} from './styles';

/**
 * The season, oldest order first. The first of `suppliers` gives the `response`.
 * `ageDays` is the time since the offer, and `dueInDays` counts from today.
 */
const ORDERS = {
  closedSocks: {
    style: STYLES.crewSocks,
    ageDays: 75,
    dueInDays: -25,
    suppliers: ['harbour', 'yunsuo'],
    response: 'accept',
  },
  shippedCap: {
    style: STYLES.twillCap,
    ageDays: 44,
    dueInDays: 2,
    suppliers: ['harbour'],
    response: 'accept',
  },
  activeSweater: {
    style: STYLES.merinoSweater,
    ageDays: 30,
    dueInDays: 28,
    suppliers: ['yunsuo', 'harbour', 'ilmek'],
    response: 'accept',
  },
  cancelledDress: {
    style: STYLES.linenDress,
    ageDays: 26,
    dueInDays: 40,
    suppliers: ['ilmek', 'yunsuo'],
    response: 'accept',
    staffKey: 'secondStaff',
  },
  activeHoodie: {
    style: STYLES.fleeceHoodie,
    ageDays: 21,
    dueInDays: 38,
    suppliers: ['harbour', 'yunsuo', 'ilmek'],
    response: 'accept',
  },
  lateShirt: {
    style: STYLES.oxfordShirt,
    ageDays: 12,
    dueInDays: 38,
    suppliers: ['harbour', 'ilmek'],
    response: 'accept',
  },
  untakenJacket: {
    style: STYLES.coachJacket,
    ageDays: 4,
    dueInDays: 30,
    suppliers: ['harbour', 'ilmek'],
    response: 'decline',
  },
  acceptedLabels: {
    style: STYLES.wovenLabel,
    ageDays: 2,
    dueInDays: 20,
    suppliers: ['xibiao'],
    response: 'accept',
    staffKey: 'secondStaff',
  },
  acceptedCatalogTee: {
    style: STYLES.blankTee,
    ageDays: 1,
    dueInDays: 14,
    suppliers: ['jinyi'],
    response: 'accept',
    staffKey: 'secondStaff',
  },
  offeredTote: {
    style: STYLES.canvasTote,
    ageDays: 0.3,
    dueInDays: 18,
    suppliers: ['jinyi', 'harbour'],
    responseHours: 72,
    staffKey: 'secondStaff',
  },
  askedPolo: {
    style: STYLES.piquePolo,
    ageDays: 0.2,
    dueInDays: 65,
    suppliers: ['harbour', 'yunsuo'],
    response: 'ask',
    responseHours: 48,
  },
  offeredTee: {
    style: STYLES.crewTee,
    ageDays: 0.1,
    dueInDays: 55,
    suppliers: ['harbour', 'yunsuo', 'ilmek'],
  },
  draftChino: {style: STYLES.stretchChino, ageDays: 0.05, dueInDays: 80, suppliers: []},
};

const RESPONSES = {
  accept: {route: offerRoutes.acceptOffer},
  decline: {
    route: offerRoutes.declineOffer,
    body: {reason: 'Our outerwear line is full for the next six weeks.'},
  },
  ask: {
    route: offerRoutes.askQuestion,
    body: {text: 'Can we use our stock 210 gsm piqué? It would save about 10 days of knitting.'},
  },
};

async function createDraft(staff, {style: {drawing, ...fields}, dueInDays}) {
  const picture = await staff.call(fileRoutes.uploadOfficeFile, {
    query: {kind: 'photo'},
    file: new File([await drawGarment(...drawing)], `${drawing[0]}.png`),
  });
  const dueDate = addCalendarDays(getCalendarDate(Date.now()), dueInDays);
  return staff.call(orderRoutes.createOrder, {
    body: {
      kind: 'custom',
      workMode: 'custom',
      currency: 'USD',
      ...fields,
      dueDate,
      pictureFileId: picture.id,
    },
  });
}

export async function loadOrder(server, sample, order) {
  const {ageDays, suppliers, response, responseHours = 24, staffKey = 'staff'} = order;
  const staff = sample[staffKey];
  const owners = suppliers.map(key => sample.owners[key]);
  const [owner] = owners;
  server.clock.setTime(subHours(Date.now(), ageDays * 24));
  const {orderId} = await createDraft(staff, order);
  if (!owner) {
    return {orderId};
  }
  const {threads} = await staff.call(offerRoutes.offerOrder, {
    params: {orderId},
    body: {businessIds: owners.map(({businessId}) => businessId), responseHours},
  });
  const {threadId} = threads.find(thread => thread.businessId === owner.businessId);
  if (response) {
    const {route, body} = RESPONSES[response];
    server.clock.advance({minutes: order.responseMinutes ?? 40});
    await owner.call(route, {params: {threadId}, body});
  }
  return {orderId, threadId, owner};
}

/** Returns `{orderId, threadId, owner}` for each key of `ORDERS`. */
export async function loadOrderSampleData(server, sample) {
  const orders = {};
  for (const [key, order] of Object.entries(ORDERS)) {
    orders[key] = await loadOrder(server, sample, order);
  }
  server.clock.reset();
  await expireOffers(server.context);
  return orders;
}

/** Runs last, because an order that has ended is read-only. */
export async function endSampleOrders(server, {staff, secondStaff, orders}) {
  server.clock.setTime(subHours(Date.now(), 20 * 24));
  await secondStaff.call(orderRoutes.cancelOrder, {
    params: {orderId: orders.cancelledDress.orderId},
    body: {reason: 'The customer dropped this style from the range.'},
  });
  await staff.call(orderRoutes.closeOrder, {params: {orderId: orders.closedSocks.orderId}});
}
