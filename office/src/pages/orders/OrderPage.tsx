import {Page} from '../../components/Page';

export function OrderPage() {
  return <Page title="Order" />;
}
