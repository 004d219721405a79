import type {CodeSignIn, PasswordReset, SignUp} from '@seamlane/contract/accounts';
import type {SignInResult} from '@seamlane/contract/sessions';
import type {Context} from '../platform/context';
import {ApiError, createFieldError} from '../platform/errors';
import type {Realm} from '../sessions/queries';
import {createSession} from '../sessions/service';
import {redeemCode} from './codeService';
import {insertUser, lockUserByEmail} from './queries';
import {replacePassword} from './service';

/** Returns the user id of a verified address. A new address needs `name`. */
async function findOrCreateUser(
  {database, clock}: Context,
  {email, name, language}: CodeSignIn,
): Promise<string> {
  if (name !== null) {
    await insertUser(database, 'supplier', {email, name, language}, clock.now());
  }
  const user = await lockUserByEmail(database, 'supplier', email);
  if (!user) {
    throw createFieldError('name', 'account_name_required');
  }
  return user.id;
}

/** Nothing is stored before the code is verified, so signing up first cannot claim another person's address. */
export function signUp(context: Context, input: SignUp, ipAddress: string): Promise<SignInResult> {
  const {email, code, password} = input;
  return redeemCode(
    context,
    {realm: 'supplier', purpose: 'sign_up', email, code, ipAddress},
    async transaction => {
      const userId = await findOrCreateUser(transaction, input);
      if (password !== null) {
        await replacePassword(transaction, userId, password);
      }
      return createSession(transaction, userId);
    },
  );
}

export function signInWithCode(
  context: Context,
  input: CodeSignIn,
  ipAddress: string,
): Promise<SignInResult> {
  const {email, code} = input;
  return redeemCode(
    context,
    {realm: 'supplier', purpose: 'sign_in', email, code, ipAddress},
    async transaction => createSession(transaction, await findOrCreateUser(transaction, input)),
  );
}

export function resetPassword(
  context: Context,
  realm: Realm,
  {email, code, newPassword}: PasswordReset,
  ipAddress: string,
): Promise<SignInResult> {
  return redeemCode(
    context,
    {realm, purpose: 'reset_password', email, code, ipAddress},
    async transaction => {
      const user = await lockUserByEmail(transaction.database, realm, email);
      if (!user) {
        throw new ApiError('invalid_code');
      }
      await replacePassword(transaction, user.id, newPassword);
      return createSession(transaction, user.id);
    },
  );
}
