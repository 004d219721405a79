import {Screen} from '../layout/Screen';

export function ProfileScreen() {
  return <Screen title="Profile" />;
}
