import {addCalendarDays, getCalendarDate} from '@seamlane/contract';
import {fileRoutes} from '@seamlane/contract/files';
import {orderRoutes} from '@seamlane/contract/orders';
import {getVariantKey, indexVariants, stockRoutes} from '@seamlane/contract/stock';
import {stockRequestRoutes} from '@seamlane/contract/stock-requests';
import {subHours} from 'date-fns';
import {drawGarment} from './drawings';
import {STOCK_ITEMS} from './stockItems';

const TIER_MINIMUMS = [50, 300, 1000];
/** Relative depth of stock by size, with one sold-out size now and then. */
const SIZE_CURVE = [0.55, 1, 1.15, 0.7, 0.3, 0.45, 0.9, 0.8, 0.5, 0];

function setAge(server, ageDays) {
  server.clock.setTime(subHours(Date.now(), ageDays * 24));
}

async function uploadDrawing(owner, drawing) {
  const file = new File([await drawGarment(...drawing)], `${drawing[0]}.png`);
  return owner.call(fileRoutes.uploadFile, {query: {kind: 'photo'}, file});
}

async function createItem(
  owner,
  {
    drawing,
    colours = [''],
    sizes = [''],
    depth,
    prices = [],
    tierMinimums = TIER_MINIMUMS,
    ...details
  },
) {
  const photo = drawing && (await uploadDrawing(owner, drawing));
  const variants = colours
    .flatMap(colour => sizes.map(size => ({colour, size})))
    .map((variant, index) => ({
      ...variant,
      qty: Math.round(depth * SIZE_CURVE[index % SIZE_CURVE.length]),
    }));
  return owner.call(stockRoutes.createStockItem, {
    body: {
      ...details,
      variants,
      photoFileIds: photo ? [photo.id] : [],
      priceTiers: prices.map((unitPrice, index) => ({minQty: tierMinimums[index], unitPrice})),
    },
  });
}

async function requestCheck(staff, item, {note = '', variantIds = undefined} = {}) {
  const {requests} = await staff.call(stockRequestRoutes.requestStockChecks, {
    body: {note, items: [{itemId: item.id, variantIds}]},
  });
  return requests[0];
}

function requestHold(staff, item, orderId, breakdown, note = '') {
  const variantsByKey = indexVariants(item.variants);
  const lines = breakdown.map(line => ({
    variantId: variantsByKey.get(getVariantKey(line)).id,
    qty: line.qty,
  }));
  return staff.call(stockRequestRoutes.requestStockHold, {
    params: {itemId: item.id},
    body: {orderId, lines, note},
  });
}

function answerRequest(owner, request, body) {
  return owner.call(stockRequestRoutes.answerStockRequest, {params: {requestId: request.id}, body});
}

/** The wholesaler's best seller has a recounted check and an accepted hold for its catalog order. */
async function loadTeeHistory(server, {owners, secondStaff, orders}, tee) {
  setAge(server, 3);
  const counts = tee.variants.slice(1, 4).map(({id, qty}) => ({variantId: id, qty: qty - 120}));
  await answerRequest(owners.jinyi, await requestCheck(secondStaff, tee), {
    answer: 'changed',
    counts,
  });

  setAge(server, 0.5);
  const {orderId} = orders.acceptedCatalogTee;
  const {breakdown} = await secondStaff.call(orderRoutes.getOfficeOrder, {params: {orderId}});
  const holdUntil = addCalendarDays(getCalendarDate(Date.now()), 14);
  await answerRequest(owners.jinyi, await requestHold(secondStaff, tee, orderId, breakdown), {
    answer: 'accept',
    holdUntil,
  });
}

export async function loadStockSampleData(server, sample) {
  const {owners, staff, secondStaff, orders} = sample;
  const items = {};
  for (const [key, {supplier, ageDays, ...definition}] of Object.entries(STOCK_ITEMS)) {
    setAge(server, ageDays);
    items[key] = await createItem(owners[supplier], definition);
  }
  await loadTeeHistory(server, sample, items.blankTee);

  setAge(server, 0.2);
  await requestCheck(secondStaff, items.fleeceHoodie, {note: '客户下周要货，请今天核对一下。'});
  await requestCheck(secondStaff, items.canvasTote, {
    variantIds: [items.canvasTote.variants[0].id],
  });
  await requestHold(
    staff,
    items.loopbackHoodie,
    orders.activeHoodie.orderId,
    ['M', 'L'].map(size => ({colour: 'Heather grey', size, qty: 40})),
    'For the launch shoot. Please ship these with the bulk.',
  );
  setAge(server, 0.1);
  await requestCheck(staff, items.pocketTee, {note: 'A buyer may take the lot this week.'});
}
