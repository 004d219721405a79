import {Page} from '../../components/Page';

export function AgreementPage() {
  return <Page title="Agreement" />;
}
