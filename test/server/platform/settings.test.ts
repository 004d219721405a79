import {expect, test} from 'vitest';
import {parseSettings} from '../../../server/src/platform/settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://seamlane@localhost/seamlane',
  PUBLIC_URL: 'https://seamlane.example',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'orders@seamlane.example',
  STORAGE_DIRECTORY: '/var/lib/seamlane',
};

test.each(Object.keys(REQUIRED_SETTINGS))('%s has no default', name => {
  expect(() => parseSettings({...REQUIRED_SETTINGS, [name]: ''})).toThrow(name);
});

test.each([
  ['PUBLIC_URL', 'http://seamlane.example'],
  ['PUBLIC_URL', 'https://seamlane.example/app'],
  ['PUBLIC_URL', 'seamlane.example'],
  ['DATABASE_URL', 'mysql://localhost/seamlane'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['OFFICE_TIME_ZONE', 'China'],
  ['S3_BUCKET', 'beside-a-directory'],
])('%s=%s is refused', (name, value) => {
  expect(() => parseSettings({...REQUIRED_SETTINGS, [name]: value})).toThrow(name);
});

test('a bucket needs an endpoint and credentials', () => {
  const settings = {...REQUIRED_SETTINGS, STORAGE_DIRECTORY: '', S3_BUCKET: 'seamlane'};

  expect(() => parseSettings(settings)).toThrow('needs S3_ENDPOINT');
});
