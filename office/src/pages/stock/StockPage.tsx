import {Page} from '../../components/Page';

export function StockPage() {
  return <Page title="Stock" />;
}
