import {Page} from '../../components/Page';

export function EditOrderPage() {
  return <Page title="EditOrder" />;
}
