import {range} from 'es-toolkit';
import {createOfflineCacheStorage} from '../../src/services/offlineCache';
import {createMemoryCacheStore} from '../support/memoryStores';

function buildQuery(endpointName, data, fulfilledTimeStamp = 0) {
  return {endpointName, data, fulfilledTimeStamp, status: 'fulfilled'};
}

function saveQueries(storage, queries) {
  return storage.setItem('cache', {queries, _persist: {version: 1}});
}

async function saveAndRestore(queries) {
  const cacheStore = createMemoryCacheStore();
  await saveQueries(createOfflineCacheStorage(cacheStore), queries);
  return (await createOfflineCacheStorage(cacheStore).getItem('cache')).queries;
}

/** 10 million characters of responses, from `item0`, the oldest, to `item99`. */
const OVERSIZED_QUERIES = Object.fromEntries(
  range(100).map(index => [
    `item${index}`,
    buildQuery('getStockItem', 'x'.repeat(100_000), index + 1),
  ]),
);

test('the oldest responses are evicted first', async () => {
  const queries = await saveAndRestore(OVERSIZED_QUERIES);

  expect(Object.keys(queries)).toContain('item99');
  expect(Object.keys(queries)).not.toContain('item0');
});

test('other responses never evict a tech pack', async () => {
  const queries = await saveAndRestore({
    ...OVERSIZED_QUERIES,
    techPack: buildQuery('getTechPack', 'x'.repeat(100_000)),
  });

  expect(Object.keys(queries)).toContain('techPack');
});

test('a long list is saved with its first five pages', async () => {
  const queries = await saveAndRestore({
    list: buildQuery('listStockItems', {pages: range(40), pageParams: range(40)}),
  });

  expect(queries.list.data).toEqual({pages: range(5), pageParams: range(5)});
});

test('only changed responses are written again', async () => {
  const cacheStore = createMemoryCacheStore();
  const storage = createOfflineCacheStorage(cacheStore);
  const profile = buildQuery('getProfile', 'unchanged');
  await saveQueries(storage, {profile});
  const writeEntries = jest.spyOn(cacheStore, 'writeEntries');

  await saveQueries(storage, {profile, account: buildQuery('getAccount', 'new')});

  expect(writeEntries).toHaveBeenCalledWith([['account', expect.any(String)]]);
});
