import {Screen} from '../layout/Screen';

export function EditProfileScreen() {
  return <Screen title="EditProfile" />;
}
