import {randomUUID} from 'node:crypto';
import {chatRoutes} from '@seamlane/contract/chat';
import {orderRoutes} from '@seamlane/contract/orders';
import {quoteRoutes} from '@seamlane/contract/quotes';
import {sampleRoutes} from '@seamlane/contract/samples';
import {stepRoutes} from '@seamlane/contract/steps';
import {subDays} from 'date-fns';
import {loadOrder} from './orders';
import {STYLES} from './styles';

const LEAD_DAYS = 45;

/** Earlier seasons, oldest first. An order ships 2 days early unless it has `lateDays`. */
const PAST_ORDERS = [
  {
    ageDays: 318,
    supplier: 'harbour',
    title: 'Slub jersey tee',
    style: STYLES.crewTee,
    responseMinutes: 25,
  },
  {
    ageDays: 290,
    supplier: 'yunsuo',
    title: 'Lambswool crew sweater',
    style: STYLES.merinoSweater,
    responseMinutes: 190,
  },
  {
    ageDays: 262,
    supplier: 'harbour',
    title: 'Mercerised golf polo',
    style: STYLES.piquePolo,
    responseMinutes: 55,
  },
  {
    ageDays: 255,
    supplier: 'harbour',
    title: 'Washed six-panel cap',
    style: STYLES.twillCap,
    responseMinutes: 15,
    lateDays: 4,
  },
  {
    ageDays: 240,
    supplier: 'xibiao',
    title: 'Damask size label 尺码唛',
    style: STYLES.wovenLabel,
    responseMinutes: 12,
  },
  {
    ageDays: 226,
    supplier: 'ilmek',
    title: 'Linen shift dress',
    style: STYLES.linenDress,
    responseMinutes: 420,
    lateDays: 9,
    isResampled: true,
  },
  {
    ageDays: 200,
    supplier: 'harbour',
    title: 'Poplin camp shirt',
    style: STYLES.oxfordShirt,
    responseMinutes: 95,
    isResampled: true,
  },
  {
    ageDays: 185,
    supplier: 'jinyi',
    title: 'Heavyweight blank tee 重磅T恤',
    style: STYLES.blankTee,
    responseMinutes: 8,
  },
  {
    ageDays: 170,
    supplier: 'harbour',
    title: 'Loopback pullover hoodie',
    style: STYLES.fleeceHoodie,
    responseMinutes: 30,
  },
  {
    ageDays: 160,
    supplier: 'yunsuo',
    title: 'Ribbed sport socks',
    style: STYLES.crewSocks,
    responseMinutes: 150,
    isResampled: true,
  },
  {
    ageDays: 140,
    supplier: 'harbour',
    title: 'Cotton fisherman sweater',
    style: STYLES.merinoSweater,
    responseMinutes: 20,
  },
  {
    ageDays: 134,
    supplier: 'harbour',
    title: 'Garment-dyed pocket tee',
    style: STYLES.crewTee,
    responseMinutes: 35,
  },
  {
    ageDays: 120,
    supplier: 'ilmek',
    title: 'Pleated twill trousers',
    style: STYLES.stretchChino,
    responseMinutes: 310,
  },
  {
    ageDays: 108,
    supplier: 'harbour',
    title: 'Nylon track jacket',
    style: STYLES.coachJacket,
    responseMinutes: 18,
  },
  {
    ageDays: 96,
    supplier: 'yunsuo',
    title: 'Long-staple piqué polo',
    style: STYLES.piquePolo,
    responseMinutes: 75,
  },
  {
    ageDays: 84,
    supplier: 'jinyi',
    title: 'Market tote 10 oz 购物袋',
    style: STYLES.canvasTote,
    responseMinutes: 14,
  },
];

async function agreePrice({staff, owner, params}, style) {
  const {targetPrice: unitPrice, currency = 'USD', priceBasis, quantity: moq} = style;
  const {payload, seq} = await owner.call(quoteRoutes.sendQuote, {
    params,
    body: {clientId: randomUUID(), unitPrice, currency, priceBasis, moq, leadDays: LEAD_DAYS},
  });
  await staff.call(chatRoutes.markOfficeThreadRead, {params, body: {seq}});
  await staff.call(quoteRoutes.approveQuote, {params: {...params, quoteId: payload.quoteId}});
}

async function runSampleRound(server, {staff, owner, params}, decision) {
  server.clock.advance({days: 5});
  const {sampleRounds} = await owner.call(sampleRoutes.submitSample, {params, body: {}});
  server.clock.advance({days: 3});
  await staff.call(sampleRoutes.decideSample, {
    params: {...params, roundId: sampleRounds.at(-1).id},
    body: decision,
  });
}

async function produceAndShip(server, {owner, params}, {ageDays, style, lateDays = -2}) {
  const shippedAt = subDays(Date.now(), ageDays - LEAD_DAYS - lateDays);
  server.clock.setTime(subDays(shippedAt, 5));
  await owner.call(stepRoutes.completeStep, {params: {...params, stepKind: 'bulk_production'}});
  server.clock.setTime(subDays(shippedAt, 2));
  await owner.call(stepRoutes.completeStep, {params: {...params, stepKind: 'qc'}});
  server.clock.setTime(shippedAt);
  await owner.call(stepRoutes.shipOrder, {
    params,
    body: {
      carrier: 'Bluewater Freight',
      trackingNumber: `BWF-76204${ageDays}`,
      quantity: style.quantity,
    },
  });
}

async function loadPastOrder(server, accounts, order) {
  const {staff} = accounts;
  const {orderId, threadId, owner} = await loadOrder(server, accounts, {
    ...order,
    style: {...order.style, title: order.title},
    suppliers: [order.supplier],
    dueInDays: LEAD_DAYS - order.ageDays,
    response: 'accept',
  });
  const thread = {staff, owner, params: {threadId}};
  if (order.style.kind !== 'catalog') {
    await agreePrice(thread, order.style);
  }
  if (order.isResampled) {
    const comment = 'The shade is too dark against the approved lab dip.';
    await runSampleRound(server, thread, {status: 'changes_requested', comment});
  }
  await runSampleRound(server, thread, {status: 'approved'});
  await produceAndShip(server, thread, order);
  server.clock.advance({days: 14});
  await staff.call(orderRoutes.closeOrder, {params: {orderId}});
}

/** Loads the closed orders that the scorecards rest on. Runs first, so that references follow time. */
export async function loadHistorySampleData(server, accounts) {
  for (const order of PAST_ORDERS) {
    await loadPastOrder(server, accounts, order);
  }
}
