import {createSampleAccounts} from './accounts';

/** Loads a season of sample data through the API, unless the database already has a user. */
export async function loadSampleDataOnce(server) {
  const userCount = await server.context.database.execute('SELECT FROM users LIMIT 1');
  if (userCount > 0) {
    return;
  }
  console.log('Loading sample data…');
  await createSampleAccounts(server);
}
