import {Page} from '../../components/Page';

export function NewOrderPage() {
  return <Page title="NewOrder" />;
}
