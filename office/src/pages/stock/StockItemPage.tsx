import {Page} from '../../components/Page';

export function StockItemPage() {
  return <Page title="StockItem" />;
}
