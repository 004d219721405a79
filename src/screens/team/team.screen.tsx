import {Screen} from '../layout/Screen';

export function TeamScreen() {
  return <Screen isTabRoot title="Team" />;
}
