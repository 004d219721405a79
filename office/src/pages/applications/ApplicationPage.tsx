import {Page} from '../../components/Page';

export function ApplicationPage() {
  return <Page title="Application" />;
}
