import {Button} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {API_PREFIX} from '@seamlane/contract';
import {integrationRoutes, type IssuedApiKey} from '@seamlane/contract/integrations';
import {IconKey, IconPlus} from '@tabler/icons-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/list/PagedList';
import {useListParams} from '../../components/list/useListParams';
import {Page} from '../../components/Page';
import {ApiKeyTable} from './ApiKeyTable';
import {CreateKeyModal} from './CreateKeyModal';
import {IssuedKeySection} from './IssuedKeySection';

export function ApiKeysPage() {
  const {t} = useTranslation(['integrations', 'common']);
  const {cursor} = useListParams().params;
  const keysQuery = useRouteQuery(integrationRoutes.listApiKeys, {query: {cursor}});
  const [isCreating, {open: startCreating, close: stopCreating}] = useDisclosure();
  const [issuedKey, setIssuedKey] = useState<IssuedApiKey | null>(null);

  return (
    <Page
      title={t('common:apiKeys')}
      description={t('description')}
      actions={
        <>
          <Button
            variant="default"
            component="a"
            href={`${API_PREFIX}/openapi.json`}
            target="_blank">
            {t('reference')}
          </Button>
          <Button leftSection={<IconPlus aria-hidden size={16} />} onClick={startCreating}>
            {t('create')}
          </Button>
        </>
      }>
      {issuedKey && <IssuedKeySection issuedKey={issuedKey} onDismiss={() => setIssuedKey(null)} />}
      <PagedList query={keysQuery} emptyState={<EmptyState icon={IconKey} message={t('empty')} />}>
        {apiKeys => <ApiKeyTable apiKeys={apiKeys} />}
      </PagedList>
      {isCreating && <CreateKeyModal onCreated={setIssuedKey} onClose={stopCreating} />}
    </Page>
  );
}
