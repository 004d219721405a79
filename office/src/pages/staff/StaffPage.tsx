import {Page} from '../../components/Page';

export function StaffPage() {
  return <Page title="Staff" />;
}
