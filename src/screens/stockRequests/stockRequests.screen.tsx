import {Screen} from '../layout/Screen';

export function StockRequestsScreen() {
  return <Screen title="StockRequests" />;
}
