import {expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {authorizeToken} from '../../../server/src/platform/auth/authorize';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer();

test('tokens that are looked up together each resolve to their own user', async () => {
  const [owner, rival, staff] = await Promise.all([
    createOwner(server),
    createOwner(server),
    createStaff(server),
  ]);
  const tokens = [owner.token, 'unknown-token', staff.token, rival.token, owner.token];

  const outcomes = await Promise.all(
    tokens.map(token =>
      authorizeToken(server.context, token, 'events.receive').then(
        actor => actor.userId,
        error => error.code,
      ),
    ),
  );

  expect(outcomes).toEqual([
    owner.userId,
    'unauthenticated',
    staff.userId,
    rival.userId,
    owner.userId,
  ]);
});
