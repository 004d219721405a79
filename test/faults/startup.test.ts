import {readdir} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {setUpDeployment} from './setup';

test('two processes that start together apply each migration once', async () => {
  const deployment = await setUpDeployment();

  await Promise.all([deployment.startServer(), deployment.startServer()]);

  const rows = await deployment.database.queryRows('SELECT name FROM migrations ORDER BY id');
  expect(rows.map(({name}) => `${name}.sql`)).toEqual(await readdir('server/migrations'));
});

test.each([
  [{DATABASE_URL: '', SMTP_URL: ''}, /DATABASE_URL: is not set\s+SMTP_URL: is not set/],
  [{PUBLIC_URL: 'http://seamlane.example'}, /PUBLIC_URL: must use https/],
  [{STORAGE_DIRECTORY: 'package.json'}, /STORAGE_DIRECTORY .*is not writable/],
])('the settings %j stop the start with a message', async (settings, expectedMessage) => {
  const deployment = await setUpDeployment();

  const start = deployment.startServer(settings);

  await expect(start).rejects.toThrow('Exit code 1');
  await expect(start).rejects.toThrow(expectedMessage);
});

test('the app and the back office are served with security headers', async () => {
  const deployment = await setUpDeployment();
  const {url} = await deployment.startServer();

  for (const path of ['/orders', '/office/orders']) {
    const {headers} = await fetch(url + path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'text/html; charset=utf-8',
      'content-security-policy': expect.stringContaining("script-src 'self';"),
      'strict-transport-security': expect.stringContaining('max-age'),
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
  }
});
