import {Screen} from '../layout/Screen';

export function CodeSignInScreen() {
  return <Screen title="CodeSignIn" />;
}
