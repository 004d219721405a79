import {Button} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {useLanguage} from '@seamlane/client';
import {formatTimestamp} from '@seamlane/contract';
import {integrationRoutes, type ApiKey} from '@seamlane/contract/integrations';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {ConfirmModal} from '../../components/ConfirmModal';
import {DataTable, type Column} from '../../components/list/DataTable';

function RevokeButton({apiKey: {id: keyId, name}}: {apiKey: ApiKey}) {
  const {t} = useTranslation('integrations');
  const revocation = useRouteMutation(integrationRoutes.revokeApiKey);
  const [isRevoking, {open: startRevoking, close: stopRevoking}] = useDisclosure();
  return (
    <>
      <Button variant="light" size="xs" color="danger" onClick={startRevoking}>
        {t('revoke')}
      </Button>
      {isRevoking && (
        <ConfirmModal
          isDestructive
          title={t('revokeTitle', {name})}
          message={t('revokeMessage')}
          confirmLabel={t('revoke')}
          onConfirm={() => revocation.mutateAsync({params: {keyId}})}
          onClose={stopRevoking}
        />
      )}
    </>
  );
}

export function ApiKeyTable({apiKeys}: {apiKeys: ApiKey[]}) {
  const {t} = useTranslation('integrations');
  const language = useLanguage();
  const columns: Column<ApiKey>[] = [
    {label: t('name'), renderCell: apiKey => <b>{apiKey.name}</b>},
    {label: t('creator'), renderCell: apiKey => apiKey.creatorName},
    {label: t('createdAt'), renderCell: apiKey => formatTimestamp(apiKey.createdAt, language)},
  ];
  return (
    <DataTable
      rows={apiKeys}
      columns={columns}
      actions={{width: 120, renderCell: apiKey => <RevokeButton apiKey={apiKey} />}}
      getRowKey={apiKey => apiKey.id}
    />
  );
}
