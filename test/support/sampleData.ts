import {loadSampleDataOnce} from '../../dev/sampleData';
import {createApiClient} from '../../dev/support/apiClient';
import {createSession} from '../../server/src/sessions/service';

/** Loads the sample data into a test server, and returns look-ups for its users and records. */
export async function loadSampleData(server) {
  await loadSampleDataOnce(server);
  const {database} = server.context;
  return {
    /** Returns an API client that `openApp` and `openOffice` accept. */
    async signIn(email) {
      const user = await database.queryRow('SELECT id FROM users WHERE email = $1', [email]);
      const {token} = await createSession(server.context, user.id);
      return {...createApiClient(server.url, token), token};
    },
    /** Returns `{threadId, orderId, businessId}` for one of `STYLES`, as offered to `ownerEmail`. */
    findThread: (style, ownerEmail) =>
      database.queryRow(
        `SELECT threads.id AS "threadId", threads.order_id AS "orderId",
                threads.business_id AS "businessId"
         FROM threads
         JOIN orders ON orders.id = threads.order_id
         JOIN members ON members.business_id = threads.business_id
         WHERE orders.title = $1 AND members.email = $2`,
        [style.title, ownerEmail],
      ),
  };
}
