import {accountRoutes} from '@seamlane/contract/accounts';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {range} from 'es-toolkit';
import {expect, test, vi} from 'vitest';
import {createOwner, TEST_PASSWORD} from '../../../dev/support/accounts';
import {generateAddress, requestCode} from '../../support/codes';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer();

function sendCodeRequest(email, purpose, language = 'en') {
  return server.anonymous.send(accountRoutes.requestCode, {body: {email, purpose, language}});
}

function sendCodeSignIn(email, code, name?) {
  return server.anonymous.send(accountRoutes.signInWithCode, {
    body: {email, code, name, language: 'en'},
  });
}

function sendPasswordSignIn(email, password) {
  return server.anonymous.send(sessionRoutes.signIn, {body: {email, password}});
}

async function signUp(email, password) {
  const code = await requestCode(server, email, 'sign_up');
  return server.anonymous.call(accountRoutes.signUp, {
    body: {email, code, password, name: 'Lin Wei', language: 'zh'},
  });
}

async function resetPassword(email, newPassword) {
  const code = await requestCode(server, email, 'reset_password');
  return server.anonymous.call(accountRoutes.resetPassword, {body: {email, code, newPassword}});
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

test('a sign-up with the mailed code creates an applicant', async () => {
  const email = generateAddress();

  const {session} = await signUp(email, TEST_PASSWORD);

  expect(session).toMatchObject({
    role: 'applicant',
    business: null,
    user: {email, name: 'Lin Wei', language: 'zh'},
  });
  expect((await sendPasswordSignIn(email, TEST_PASSWORD)).status).toBe(200);
});

test('a sign-up with a wrong code does not claim the address', async () => {
  const email = generateAddress();
  const code = getWrongCode(await requestCode(server, email, 'sign_up'));

  const failure = await server.anonymous.callExpectingFailure(accountRoutes.signUp, {
    body: {email, code, password: TEST_PASSWORD, name: 'Someone Else', language: 'en'},
  });

  expect(failure.code).toBe('invalid_code');
  expect((await sendPasswordSignIn(email, TEST_PASSWORD)).status).toBe(401);
});

test('a repeated sign-up opens the existing account', async () => {
  const owner = await createOwner(server);

  const {session} = await signUp(owner.email, '');

  expect(session).toMatchObject({role: 'owner', user: {id: owner.userId, name: owner.name}});
});

test.each(['sign_up', 'sign_in', 'reset_password'])(
  'a %s code request answers the same with and without an account',
  async purpose => {
    const owner = await createOwner(server);

    const known = await sendCodeRequest(owner.email, purpose);
    const unknown = await sendCodeRequest(generateAddress(), purpose);

    expect([known.status, unknown.status]).toEqual([204, 204]);
  },
);

test('the code mail is HTML and text in the requested language', async () => {
  const email = generateAddress();

  await sendCodeRequest(email, 'sign_in', 'zh');

  const {subject, text, html} = await server.waitForMail(email);
  expect(subject).toBe('您的 Seamlane 验证码');
  expect(html).toContain(text.match(/\d{6}/)[0]);
});

test('a code whose first delivery fails is mailed by a retry', async () => {
  const {email} = await createOwner(server);
  await server.waitForJobs();
  vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(new Error('SMTP is unavailable'));
  vi.spyOn(server.context.logger, 'error').mockReturnValueOnce();

  const code = await requestCode(server, email, 'sign_in');

  expect((await sendCodeSignIn(email, code)).status).toBe(200);
});

test('a code is stored only as an Argon2 hash', async () => {
  const email = generateAddress();

  await requestCode(server, email, 'sign_in');

  const {codeHash} = await server.context.database.queryRow(
    'SELECT code_hash FROM one_time_codes WHERE email = $1',
    [email],
  );
  expect(codeHash).toMatch(/^\$argon2id\$/);
});

test('a code typed in full-width groups signs in', async () => {
  const {email} = await createOwner(server);
  const code = await requestCode(server, email, 'sign_in');
  const typedCode = `${code.slice(0, 3)} ${code.slice(3)}`.replace(
    /\d/g,
    digit => '０１２３４５６７８９'[digit],
  );

  expect((await sendCodeSignIn(email, typedCode)).status).toBe(200);
});

test('concurrent uses of one code create one session', async () => {
  const {email} = await createOwner(server);
  const code = await requestCode(server, email, 'sign_in');

  const responses = await Promise.all(range(4).map(() => sendCodeSignIn(email, code)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 422, 422, 422]);
});

test('a code expires after ten minutes', async () => {
  const {email} = await createOwner(server);
  const code = await requestCode(server, email, 'sign_in');

  server.clock.advance({minutes: 10});

  expect((await sendCodeSignIn(email, code)).status).toBe(422);
});

test('five wrong attempts invalidate a code', async () => {
  const {email} = await createOwner(server);
  const code = await requestCode(server, email, 'sign_in');

  await Promise.all(range(5).map(() => sendCodeSignIn(email, getWrongCode(code))));

  expect((await sendCodeSignIn(email, code)).status).toBe(422);
});

test('a code is valid only for its purpose', async () => {
  const {email} = await createOwner(server);

  const code = await requestCode(server, email, 'reset_password');

  expect((await sendCodeSignIn(email, code)).status).toBe(422);
});

test('five requests limit that address but not a colleague on the same IP address', async () => {
  const email = generateAddress();

  await Promise.all(range(5).map(() => sendCodeRequest(email, 'sign_in')));

  expect((await sendCodeRequest(email, 'sign_in')).status).toBe(429);
  expect((await sendCodeRequest(generateAddress(), 'sign_in')).status).toBe(204);
});

test('a code sign-in from a new address asks for a name without consuming the code', async () => {
  const email = generateAddress();
  const code = await requestCode(server, email, 'sign_in');

  const withoutName = await sendCodeSignIn(email, code);
  const withName = await sendCodeSignIn(email, code, 'Lin Wei');

  expect(withoutName.body.error.fields).toMatchObject([{code: 'account_name_required'}]);
  expect(withName.body.session.role).toBe('applicant');
});

test('a password reset replaces the password', async () => {
  const {email} = await createOwner(server);

  await resetPassword(email, 'another-password');

  expect((await sendPasswordSignIn(email, TEST_PASSWORD)).status).toBe(401);
  expect((await sendPasswordSignIn(email, 'another-password')).status).toBe(200);
});

test('a password reset revokes earlier tokens', async () => {
  const owner = await createOwner(server);

  await resetPassword(owner.email, 'another-password');

  expect((await owner.send(sessionRoutes.getSession)).status).toBe(401);
});

test('a reset for an address without an account mails a sign-up link and no code', async () => {
  const email = generateAddress();

  await sendCodeRequest(email, 'reset_password');

  const {text} = await server.waitForMail(email);
  expect(text).toContain(`${server.url}/sign-up`);
  expect(text).not.toMatch(/\d{6}/);
});
