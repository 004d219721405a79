import {Screen} from '../layout/Screen';

export function StockImportScreen() {
  return <Screen title="StockImport" />;
}
