import {Screen} from '../layout/Screen';

export function EditStockItemScreen() {
  return <Screen title="EditStockItem" />;
}
