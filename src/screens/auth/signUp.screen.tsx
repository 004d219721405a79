import {Screen} from '../layout/Screen';

export function SignUpScreen() {
  return <Screen title="SignUp" />;
}
