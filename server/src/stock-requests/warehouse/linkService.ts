import {buildAppPath} from '@seamlane/contract';
import {
  LINK_VALIDITY_HOURS,
  type StockAnswer,
  type StockRequest,
  type WarehouseLink,
} from '@seamlane/contract/stock-requests';
import {addHours} from 'date-fns';
import {notifyBusiness} from '../../notifications/notifyService';
import type {SupplierActor} from '../../platform/auth/actor';
import {runTransaction, type Context} from '../../platform/context';
import {requireFound} from '../../platform/errors';
import {generateToken, hashToken} from '../../platform/tokens';
import {recordAnswer} from '../answerService';
import {buildTextValues, emitRequestUpdated} from '../events';
import {selectLinkedRequest} from '../readQueries';
import {lockOpenRequest} from '../readService';
import {updateLink} from '../writeQueries';

export const WAREHOUSE_PATH = '/confirm';

/** Stores the hash of a new token in place of the request's earlier one. */
export function createWarehouseLink(
  context: Context,
  {businessId, memberId}: SupplierActor,
  requestId: string,
): Promise<WarehouseLink> {
  return runTransaction(context, async transaction => {
    const request = await lockOpenRequest(transaction, businessId, requestId);
    const token = generateToken();
    const expiresAt = addHours(transaction.clock.now(), LINK_VALIDITY_HOURS);
    await updateLink(transaction.database, requestId, {
      tokenHash: hashToken(token),
      expiresAt,
      memberId,
    });
    await emitRequestUpdated(transaction, request);
    return {
      url: `${context.settings.PUBLIC_URL}${WAREHOUSE_PATH}/${token}`,
      expiresAt: expiresAt.toISOString(),
    };
  });
}

/** Returns the request of a link. An unknown, revoked or expired `token` throws a 404 error. */
export async function requireLinkedRequest(
  {database, clock}: Context,
  token: string,
): Promise<StockRequest> {
  return requireFound(await selectLinkedRequest(database, hashToken(token), clock.now()));
}

export function answerThroughLink(
  context: Context,
  token: string,
  answer: StockAnswer,
): Promise<StockRequest> {
  return runTransaction(context, async transaction => {
    const {id, businessId} = await requireLinkedRequest(transaction, token);
    const request = await lockOpenRequest(transaction, businessId, id);
    // The link may have been revoked while this transaction waited for the lock.
    await requireLinkedRequest(transaction, token);
    const answeredRequest = await recordAnswer(transaction, request, answer, {via: 'web'});
    await notifyBusiness(transaction, businessId, {
      code: 'warehouse_answered',
      values: buildTextValues(answeredRequest),
      path: buildAppPath('StockItem', {itemId: request.item.id}),
    });
    return answeredRequest;
  });
}
