import {Screen} from '../layout/Screen';

export function StockScreen() {
  return <Screen isTabRoot title="Stock" />;
}
