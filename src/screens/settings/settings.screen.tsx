import {Screen} from '../layout/Screen';

export function SettingsScreen() {
  return <Screen isTabRoot title="Settings" />;
}
