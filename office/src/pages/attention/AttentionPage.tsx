import {Page} from '../../components/Page';

export function AttentionPage() {
  return <Page title="Attention" />;
}
