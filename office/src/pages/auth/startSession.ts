import type {StaffSignInResult} from '@seamlane/contract/sessions';
import {setToken} from '../../api/token';
import {changeLanguage} from '../../i18n';

export function startSession({token, user}: StaffSignInResult): void {
  changeLanguage(user.language);
  setToken(token);
}
