import {Screen} from '../layout/Screen';

export function ResetPasswordScreen() {
  return <Screen title="ResetPassword" />;
}
