import {resolveLanguage} from '@seamlane/contract';
import {accountRoutes} from '@seamlane/contract/accounts';
import type {StaffSignInResult} from '@seamlane/contract/sessions';
import {noop} from 'es-toolkit';
import {callRoute} from '../../api/callRoute';
import {setToken} from '../../api/token';
import {i18n} from '../../i18n';

/** Signs in, and saves the page's language for mail. A failed save is repeated at the next sign-in. */
export function startSession({token, user}: StaffSignInResult): void {
  setToken(token);
  const language = resolveLanguage(i18n.language);
  if (language !== user.language) {
    callRoute(accountRoutes.updateStaffAccount, {body: {language}}).catch(noop);
  }
}
