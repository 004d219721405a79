import {Page} from '../../components/Page';

export function ApplicationsPage() {
  return <Page title="Applications" />;
}
