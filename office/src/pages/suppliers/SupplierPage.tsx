import {Page} from '../../components/Page';

export function SupplierPage() {
  return <Page title="Supplier" />;
}
