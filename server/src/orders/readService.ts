import {calendarDateSchema, type Page, type PageQuery} from '@seamlane/contract';
import type {
  HistoryEntry,
  OfficeOrder,
  OfficeOrderSummary,
  OrderFilters,
  ThreadDetail,
} from '@seamlane/contract/orders';
import * as z from 'zod';
import type {OfficeActor, SupplierActor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {buildPage, parseCursor} from '../platform/database/cursor';
import {requireFound} from '../platform/errors';
import {
  selectOfficeOrder,
  selectOfficeOrders,
  selectOrderHistory,
  type OrderSortKey,
} from './officeQueries';
import {selectThreadDetail} from './threadQueries';

export async function getThreadDetail(
  {database, clock}: Context,
  actor: SupplierActor,
  threadId: string,
): Promise<ThreadDetail> {
  return requireFound(await selectThreadDetail(database, threadId, actor.userId, clock.now()));
}

export async function getOfficeOrder(
  {database, clock}: Context,
  orderId: string,
): Promise<OfficeOrder> {
  return requireFound(await selectOfficeOrder(database, orderId, clock.now()));
}

export async function listOfficeOrders(
  {database, clock}: Context,
  {userId}: OfficeActor,
  {cursor, limit, ...filters}: OrderFilters & PageQuery,
): Promise<Page<OfficeOrderSummary>> {
  const sortField = filters.sort === 'reference' ? 'number' : filters.sort;
  const sortValueSchema = sortField === 'dueDate' ? calendarDateSchema : z.int32();
  const after = parseCursor<OrderSortKey>(z.tuple([sortValueSchema, z.int32()]), cursor);
  const orders = await selectOfficeOrders(database, filters, {
    userId,
    after,
    limit: limit + 1,
    now: clock.now(),
  });
  return buildPage(orders, limit, order => [order[sortField], order.number]);
}

export async function listOrderHistory(
  {database}: Context,
  orderId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<HistoryEntry>> {
  const [beforeId] = parseCursor(z.tuple([z.int()]), cursor) ?? [Number.MAX_SAFE_INTEGER];
  const entries = await selectOrderHistory(database, orderId, {beforeId, limit: limit + 1});
  // Every order has its creation entry, so an empty page means an unknown orderId or cursor.
  requireFound(entries[0]);
  return buildPage(entries, limit, entry => [entry.id]);
}
