import {
  isOrderUnassigned,
  type CreateOrderRequest,
  type OfficeOrder,
  type OrderFields,
} from '@seamlane/contract/orders';
import {announceOrderChange} from '../offers/events';
import type {OfficeActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {createFieldError} from '../platform/errors';
import {copyTechPack} from '../tech-packs/draftService';
import {recordOrderEvents} from '../threads/events';
import {applyDueDate, validateDueDate} from './dueDateService';
import {insertOrder, selectStockItemSupplier, updateOrderFields} from './queries';
import {getOfficeOrder} from './readService';
import {lockOrder} from './statusService';
import {freezeEndedOffers, linkPicture} from './versionService';

async function insertDraft(
  transaction: Context,
  actor: OfficeActor,
  fields: OrderFields,
  exclusiveBusinessId: string | null,
): Promise<string> {
  validateDueDate(transaction, fields.dueDate);
  const {orderId} = await insertOrder(
    transaction.database,
    {...fields, exclusiveBusinessId, staffOwnerId: actor.userId},
    transaction.clock.now(),
  );
  await linkPicture(transaction, actor, orderId, fields.pictureFileId);
  return orderId;
}

async function getStockItemSupplierId({database}: Context, stockItemId: string): Promise<string> {
  const item = await selectStockItemSupplier(database, stockItemId);
  if (!item) {
    throw createFieldError('stockItemId', 'invalid_value');
  }
  return item.businessId;
}

export function createOrder(
  context: Context,
  actor: OfficeActor,
  {stockItemId, ...fields}: CreateOrderRequest,
): Promise<OfficeOrder> {
  return runTransaction(context, async transaction => {
    const supplierId = stockItemId && (await getStockItemSupplierId(transaction, stockItemId));
    const orderId = await insertDraft(transaction, actor, fields, supplierId);
    await recordOrderEvents(transaction, [{type: 'order.created', orderId, actorId: actor.userId}]);
    transaction.realtime.emit({staff: true}, 'order.updated', {orderId});
    return getOfficeOrder(transaction, orderId);
  });
}

export function repeatOrder(
  context: Context,
  actor: OfficeActor,
  sourceOrderId: string,
  dueDate: string,
): Promise<OfficeOrder> {
  return runTransaction(context, async transaction => {
    const source = await getOfficeOrder(transaction, sourceOrderId);
    const supplierId = source.exclusiveSupplier?.id ?? null;
    const orderId = await insertDraft(transaction, actor, {...source, dueDate}, supplierId);
    await recordOrderEvents(transaction, [
      {
        type: 'order.repeated',
        orderId,
        actorId: actor.userId,
        values: {reference: source.reference},
      },
    ]);
    await copyTechPack(transaction, actor, sourceOrderId, orderId);
    transaction.realtime.emit({staff: true}, 'order.updated', {orderId});
    return getOfficeOrder(transaction, orderId);
  });
}

export function editOrder(
  context: Context,
  actor: OfficeActor,
  orderId: string,
  fields: OrderFields,
): Promise<OfficeOrder> {
  return runTransaction(context, async transaction => {
    const order = await lockOrder(transaction, orderId, isOrderUnassigned);
    validateDueDate(transaction, fields.dueDate);
    await freezeEndedOffers(transaction, actor, orderId);
    await linkPicture(transaction, actor, orderId, fields.pictureFileId);
    if (fields.dueDate !== order.dueDate) {
      await applyDueDate(transaction, orderId, fields.dueDate);
    }
    await updateOrderFields(transaction.database, orderId, fields);
    await recordOrderEvents(transaction, [{type: 'order.edited', orderId, actorId: actor.userId}]);
    await announceOrderChange(transaction, orderId, {code: 'order_edited'});
    return getOfficeOrder(transaction, orderId);
  });
}
