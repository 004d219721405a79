import {randomUUID} from 'node:crypto';
import {accountRoutes} from '@seamlane/contract/accounts';
import {waitUntil} from './waitUntil';

export function generateAddress() {
  return `${randomUUID()}@example.com`;
}

/** Runs `sendRequest`, and returns the one-time code of the mail that it causes. */
export async function receiveCode(server, email, sendRequest): Promise<string> {
  const listCodes = () =>
    server.listMailTo(email).flatMap(mail => mail.text.match(/^\d{6}$/m) ?? []);
  const previousCount = listCodes().length;
  await sendRequest();
  return waitUntil(() => listCodes()[previousCount]);
}

export function requestCode(server, email, purpose) {
  return receiveCode(server, email, () =>
    server.anonymous.call(accountRoutes.requestCode, {body: {email, purpose, language: 'en'}}),
  );
}

export function requestConfirmationCode(server, user) {
  return receiveCode(server, user.email, () => user.call(accountRoutes.requestConfirmationCode));
}
