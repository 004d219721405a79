import type {Page} from '@seamlane/contract';
import type {RequestListQuery, StockRequest} from '@seamlane/contract/stock-requests';
import {omit} from 'es-toolkit';
import type {Context} from '../platform/context';
import {buildPage, parseCursor} from '../platform/database/cursor';
import {ApiError, requireFound} from '../platform/errors';
import {lockItems} from '../stock/itemQueries';
import {positionSortKeySchema} from '../stock/readService';
import {selectRequestPage, selectRequests} from './readQueries';

/** A null `businessId` lists the requests of every business. */
export async function listRequests(
  {database, clock}: Context,
  businessId: string | null,
  query: RequestListQuery,
): Promise<Page<StockRequest>> {
  const [beforePosition] = parseCursor(positionSortKeySchema, query.cursor) ?? [];
  const rows = await selectRequestPage(
    database,
    {...query, businessId},
    {beforePosition, rowLimit: query.limit + 1},
    clock.now(),
  );
  const page = buildPage(rows, query.limit, row => [row.position]);
  return {...page, items: page.items.map(row => omit(row, ['position']))};
}

export async function getRequest(
  {database, clock}: Context,
  requestId: string,
): Promise<StockRequest> {
  const [request] = await selectRequests(database, [requestId], clock.now());
  return requireFound(request);
}

/** Locks the request's item until the transaction ends, then returns the request's current state. */
export async function lockRequest(transaction: Context, requestId: string): Promise<StockRequest> {
  const {item} = await getRequest(transaction, requestId);
  await lockItems(transaction.database, [item.id]);
  return getRequest(transaction, requestId);
}

/** Like `lockRequest`, but throws a 404 error for another business's request and a 409 error unless it is open. */
export async function lockOpenRequest(
  transaction: Context,
  businessId: string,
  requestId: string,
): Promise<StockRequest> {
  const request = await lockRequest(transaction, requestId);
  if (request.businessId !== businessId) {
    throw new ApiError('not_found');
  }
  if (request.state !== 'open') {
    throw new ApiError(
      request.state === 'expired' ? 'stock_request_expired' : 'stock_request_answered',
    );
  }
  return request;
}
