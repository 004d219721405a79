import {type Page, type PageQuery} from '@seamlane/contract';
import type {ApiKey, IssuedApiKey} from '@seamlane/contract/integrations';
import type {OfficeActor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {buildPage, parseCursor, timestampSortKeySchema} from '../platform/database/cursor';
import {requireFound} from '../platform/errors';
import {generateToken, hashToken} from '../platform/tokens';
import {deleteApiKey, insertApiKey, selectApiKeys} from './queries';

/** Lets people and secret scanners recognize a key. */
const TOKEN_PREFIX = 'slk_';

export async function listApiKeys(
  {database}: Context,
  {cursor, limit}: PageQuery,
): Promise<Page<ApiKey>> {
  const keys = await selectApiKeys(database, parseCursor(timestampSortKeySchema, cursor), limit);
  return buildPage(keys, limit, key => [key.createdAt, key.id]);
}

export async function createApiKey(
  {database, clock}: Context,
  actor: OfficeActor,
  name: string,
): Promise<IssuedApiKey> {
  const token = TOKEN_PREFIX + generateToken();
  const key = await insertApiKey(
    database,
    {userId: actor.userId, name, tokenHash: hashToken(token)},
    clock.now(),
  );
  return {...key, creatorName: actor.name, token};
}

export async function revokeApiKey({database}: Context, keyId: string): Promise<void> {
  requireFound(await deleteApiKey(database, keyId));
}
