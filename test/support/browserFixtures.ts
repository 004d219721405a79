import {join} from 'node:path';
import {test as base, expect} from '@playwright/test';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {serveWebBuilds} from '../../server/src/platform/http/webBuilds';
import {recordTraffic} from './pageTraffic';
import {startTestServer} from './testServer';

export const PHONE_VIEWPORT = {width: 390, height: 844};
const DESKTOP_VIEWPORT = {width: 1360, height: 900};

/** Returns the local storage of an app in which `user` has signed in. */
export async function buildAppStorage(user) {
  const session = await user.call(sessionRoutes.getSession);
  return {
    'seamlane.token': user.token,
    'persist:auth': JSON.stringify({session: JSON.stringify(session)}),
  };
}

async function closeContext(context) {
  // A route handler that is still running would fail the test when its page closes.
  await Promise.all(context.pages().map(page => page.unrouteAll({behavior: 'ignoreErrors'})));
  await context.close();
}

/**
 * Each test has its own server and database. `openApp` and `openOffice` each open a separate browser
 * profile, signed in as `user` unless it is null. An uncaught error in a page fails the test.
 */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  async server({}, use) {
    const server = await startTestServer({
      webHandlers: [serveWebBuilds(join(import.meta.dirname, '../../dist'))],
    });
    await use(server);
    await server.stop();
  },

  async openPage({browser, server}, use) {
    const contexts = [];
    const pageErrors = [];
    await use(async (path, storage, contextOptions) => {
      const localStorage = Object.entries(storage).map(([name, value]) => ({name, value}));
      const context = await browser.newContext({
        ...contextOptions,
        baseURL: server.url,
        storageState: {cookies: [], origins: [{origin: server.url, localStorage}]},
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      recordTraffic(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(closeContext));
    expect(pageErrors).toEqual([]);
  },

  async openApp({openPage}, use) {
    await use(async (user, path = '/', contextOptions = {}) =>
      openPage(path, user ? await buildAppStorage(user) : {}, {
        viewport: PHONE_VIEWPORT,
        ...contextOptions,
      }),
    );
  },

  async openOffice({openPage}, use) {
    await use((staff, path = '/', contextOptions = {}) =>
      openPage(`/office${path}`, staff ? {'seamlane.office.token': staff.token} : {}, {
        viewport: DESKTOP_VIEWPORT,
        ...contextOptions,
      }),
    );
  },
});

export {expect};
