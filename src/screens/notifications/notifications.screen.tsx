import {Screen} from '../layout/Screen';

export function NotificationsScreen() {
  return <Screen title="Notifications" />;
}
