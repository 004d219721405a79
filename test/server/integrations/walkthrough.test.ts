import {execFile} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';
import {createOwner, createStaff, TEST_PASSWORD} from '../../../dev/support/accounts';
import {createIntegration} from '../../support/insights';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer();

const listCaptures = (text, pattern) => Array.from(text.matchAll(pattern), match => match[1]);

test("the manual's API walk-through prints what the page says", {timeout: 120_000}, async () => {
  const page = await readFile(new URL('../../../docs/api.md', import.meta.url), 'utf8');
  const script = listCaptures(page, /^```sh\n(.*?)^```/gms).join('');
  const expectedLines = listCaptures(script, /^# => (.*)$/gm);
  const integration = await createIntegration(server, await createStaff(server));
  const owner = await createOwner(server);

  const {stdout} = await promisify(execFile)('bash', ['--norc', '-euo', 'pipefail', '-c', script], {
    env: {
      PATH: process.env.PATH,
      SEAMLANE_URL: server.url,
      API_KEY: integration.token,
      SUPPLIER_EMAIL: owner.email,
      SUPPLIER_PASSWORD: TEST_PASSWORD,
    },
  });

  expect(expectedLines.at(-1)).toBe('closed');
  expect(stdout.split('\n').slice(0, expectedLines.length)).toEqual(expectedLines);
});
