import {clear, createStore, delMany, entries as readAllEntries, setMany} from 'idb-keyval';
import type {CacheStore} from '../../../models/services';
import {restrictToActiveTab} from './activeTab';

// Local storage blocks the page, and its 5 MB must stay free for the outbox.
const database = createStore('seamlane-cache', 'responses');

export const cacheStore: CacheStore = {
  readEntries: () => readAllEntries<string, string>(database),
  writeEntries: restrictToActiveTab(entries => setMany(entries, database)),
  removeEntries: restrictToActiveTab(keys => delMany(keys, database)),
  clear: restrictToActiveTab(() => clear(database)),
};
