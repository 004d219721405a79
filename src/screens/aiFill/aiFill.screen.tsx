import {Screen} from '../layout/Screen';

export function AiFillScreen() {
  return <Screen title="AiFill" />;
}
