import {Button, Table, VisuallyHidden} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {useLanguage} from '@seamlane/client';
import {formatTimestamp} from '@seamlane/contract';
import {integrationRoutes, type ApiKey} from '@seamlane/contract/integrations';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {ConfirmModal} from '../../components/ConfirmModal';

function ApiKeyRow({apiKey: {id: keyId, name, creatorName, createdAt}}: {apiKey: ApiKey}) {
  const {t} = useTranslation('integrations');
  const language = useLanguage();
  const revocation = useRouteMutation(integrationRoutes.revokeApiKey);
  const [isRevoking, {open: startRevoking, close: stopRevoking}] = useDisclosure();
  return (
    <Table.Tr>
      <Table.Td fw={700}>{name}</Table.Td>
      <Table.Td>{creatorName}</Table.Td>
      <Table.Td>{formatTimestamp(createdAt, language)}</Table.Td>
      <Table.Td ta="right">
        <Button variant="subtle" color="danger" onClick={startRevoking}>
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
      </Table.Td>
    </Table.Tr>
  );
}

export function ApiKeyTable({apiKeys}: {apiKeys: ApiKey[]}) {
  const {t} = useTranslation(['integrations', 'common']);
  return (
    <Table.ScrollContainer minWidth={560}>
      <Table>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>{t('name')}</Table.Th>
            <Table.Th>{t('creator')}</Table.Th>
            <Table.Th>{t('createdAt')}</Table.Th>
            <Table.Th>
              <VisuallyHidden>{t('common:moreActions')}</VisuallyHidden>
            </Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {apiKeys.map(apiKey => (
            <ApiKeyRow key={apiKey.id} apiKey={apiKey} />
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}
