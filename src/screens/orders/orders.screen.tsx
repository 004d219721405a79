import {Screen} from '../layout/Screen';

export function OrdersScreen() {
  return <Screen isTabRoot title="Orders" />;
}
