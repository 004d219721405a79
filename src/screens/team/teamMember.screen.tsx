import {Screen} from '../layout/Screen';

export function TeamMemberScreen() {
  return <Screen title="TeamMember" />;
}
