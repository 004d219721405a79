import {idSchema} from '@seamlane/contract';
import {
  listTodoKinds,
  type AttentionPage,
  type AttentionQuery,
  type Todo,
} from '@seamlane/contract/attention';
import * as z from 'zod';
import type {OfficeActor, SupplierActor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {buildPage, parseCursor} from '../platform/database/cursor';
import {selectAttention} from './queries';
import {selectTodos} from './todoQueries';

const cursorSchema = z.tuple([z.int32(), z.int(), idSchema]);

export async function listAttentionItems(
  {database, clock}: Context,
  actor: OfficeActor,
  {kind, mine, cursor, limit}: AttentionQuery,
): Promise<AttentionPage> {
  const filter = {
    kind,
    limit,
    staffOwnerId: mine ? actor.userId : undefined,
    after: parseCursor(cursorSchema, cursor),
  };
  const {rows, counts} = await selectAttention(database, filter, clock.now());
  const {items, nextCursor} = buildPage(rows, limit, row => row.sortKey);
  return {items: items.map(row => row.item), nextCursor, counts};
}

export async function listTodos(
  {database, clock}: Context,
  actor: SupplierActor,
): Promise<{items: Todo[]}> {
  return {items: await selectTodos(database, actor, listTodoKinds(actor.role), clock.now())};
}
