import {Screen} from '../layout/Screen';

export function StockItemScreen() {
  return <Screen title="StockItem" />;
}
