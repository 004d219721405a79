import {Screen} from '../layout/Screen';

export function DeleteAccountScreen() {
  return <Screen title="DeleteAccount" />;
}
