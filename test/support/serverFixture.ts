import {afterAll, afterEach, beforeAll} from 'vitest';
import {startTestServer} from './testServer';

/** Returns a server that runs for the tests of the calling file. Its clock is reset after each test. */
export function setUpTestServer(options?) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}
