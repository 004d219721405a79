import {Screen} from '../layout/Screen';

export function NewStockItemScreen() {
  return <Screen title="NewStockItem" />;
}
