import {createSampleAccounts} from './accounts';
import {loadApplicationSampleData} from './applications';
import {loadNotificationSampleData} from './notifications';
import {finishSampleChats, loadChatSampleData} from './chat';
import {loadHistorySampleData} from './history';
import {endSampleOrders, loadOrderSampleData} from './orders';
import {loadProfileSampleData} from './profiles';
import {loadStepSampleData} from './steps';
import {loadStockSampleData} from './stock';
import {loadTeamSampleData} from './team';
import {loadTechPackSampleData, reviseSampleTechPack} from './techPacks';

/** Each loader builds on the records of those before it. */
const LOADERS = [
  loadApplicationSampleData,
  loadTeamSampleData,
  loadChatSampleData,
  loadProfileSampleData,
  loadTechPackSampleData,
  loadStepSampleData,
  reviseSampleTechPack,
  loadStockSampleData,
  endSampleOrders,
  finishSampleChats,
  loadNotificationSampleData,
];

/** Loads a season of sample data through the API, unless the database already has a user. */
export async function loadSampleDataOnce(server) {
  const userCount = await server.context.database.execute('SELECT FROM users LIMIT 1');
  if (userCount > 0) {
    return;
  }
  console.log('Loading sample data…');
  const accounts = await createSampleAccounts(server);
  await loadHistorySampleData(server, accounts);
  const sample = {...accounts, orders: await loadOrderSampleData(server, accounts)};
  for (const loadData of LOADERS) {
    await loadData(server, sample);
    server.clock.reset();
  }
}
