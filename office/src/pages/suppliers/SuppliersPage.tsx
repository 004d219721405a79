import {Page} from '../../components/Page';

export function SuppliersPage() {
  return <Page title="Suppliers" />;
}
