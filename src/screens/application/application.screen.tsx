import {Screen} from '../layout/Screen';

export function ApplicationScreen() {
  return <Screen title="Application" />;
}
