import {Screen} from '../layout/Screen';

export function OrderDetailScreen() {
  return <Screen title="OrderDetail" />;
}
