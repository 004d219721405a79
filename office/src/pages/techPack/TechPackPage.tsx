import {Page} from '../../components/Page';

export function TechPackPage() {
  return <Page title="TechPack" />;
}
