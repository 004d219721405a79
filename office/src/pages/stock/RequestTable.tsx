import {Anchor, Badge, Button, Group, Table, Text, VisuallyHidden} from '@mantine/core';
import {useLanguage} from '@seamlane/client';
import {getRequestTone, summarizeRequestLines, useStockText} from '@seamlane/client/stock';
import {formatTimestamp} from '@seamlane/contract';
import {
  getRequestStatusLabel,
  getRequestTotal,
  hasShortfall,
  isRequestLive,
  stockRequestRoutes,
  type StockRequest,
} from '@seamlane/contract/stock-requests';
import {IconInbox} from '@tabler/icons-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {useRouteMutation} from '../../api/hooks';
import {ConfirmModal} from '../../components/ConfirmModal';
import {EmptyState} from '../../components/EmptyState';
import {ItemLink} from './ItemLink';

function getEndAction(request: StockRequest) {
  return request.state === 'open' ? 'withdraw' : 'release';
}

function EndRequestModal({request, onClose}: {request: StockRequest; onClose: () => void}) {
  const {t} = useTranslation('stock');
  const release = useRouteMutation(stockRequestRoutes.releaseStockRequest);
  const action = getEndAction(request);
  return (
    <ConfirmModal
      isDestructive
      title={t(`${action}.title`)}
      message={t(`${action}.message`, {styleNumber: request.item.styleNumber})}
      confirmLabel={t(`${action}.action`)}
      onConfirm={() => release.mutateAsync({params: {requestId: request.id}})}
      onClose={onClose}
    />
  );
}

function RequestCells({request}: {request: StockRequest}) {
  const {t} = useTranslation(['stock', 'labels']);
  const language = useLanguage();
  const {formatUnits, describeAnswer} = useStockText();
  return (
    <>
      <Table.Td maw={240}>
        <Group gap={6}>
          <Text size="sm" fw={600}>
            {t(`labels:stockRequestKind.${request.kind}`)}
          </Text>
          {request.order && (
            <Anchor component={Link} to={`/orders/${request.order.id}`} size="sm" fw={600}>
              {request.order.reference}
            </Anchor>
          )}
        </Group>
        <Text size="xs" c="dimmed">
          {formatTimestamp(request.createdAt, language)}
        </Text>
        <Text size="xs" c="dimmed" lineClamp={2}>
          {request.note}
        </Text>
      </Table.Td>
      <Table.Td maw={320}>
        <Text size="sm" fw={700}>
          {formatUnits(getRequestTotal(request), request.item.unit)}
        </Text>
        {summarizeRequestLines(request).map(({colour, quantities}) => (
          <Text key={colour} size="xs" c="dimmed">
            <b>{colour}</b> {quantities}
          </Text>
        ))}
      </Table.Td>
      <Table.Td maw={220}>
        <Group gap={6}>
          <Badge color={getRequestTone(request)}>
            {t(`labels:${getRequestStatusLabel(request)}`)}
          </Badge>
          {hasShortfall(request) && <Badge color="danger">{t('short')}</Badge>}
        </Group>
        <Text size="xs" c="dimmed" mt={4}>
          {describeAnswer(request)}
        </Text>
      </Table.Td>
    </>
  );
}

export function RequestTable({
  requests,
  showsItem,
}: {
  requests: StockRequest[];
  showsItem?: boolean;
}) {
  const {t} = useTranslation('stock');
  const [endingRequest, setEndingRequest] = useState<StockRequest | null>(null);
  if (requests.length === 0) {
    return <EmptyState icon={IconInbox} message={t('noRequests')} />;
  }
  return (
    <Table.ScrollContainer minWidth={720}>
      <Table>
        <Table.Thead>
          <Table.Tr>
            {showsItem && <Table.Th>{t('item')}</Table.Th>}
            <Table.Th>{t('request')}</Table.Th>
            <Table.Th>{t('quantity')}</Table.Th>
            <Table.Th>{t('status')}</Table.Th>
            <Table.Th w={120}>
              <VisuallyHidden>{t('actions')}</VisuallyHidden>
            </Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {requests.map(request => (
            <Table.Tr key={request.id}>
              {showsItem && (
                <Table.Td>
                  <ItemLink
                    item={request.item}
                    photoId={request.item.photo?.id}
                    detail={request.businessName}
                  />
                </Table.Td>
              )}
              <RequestCells request={request} />
              <Table.Td ta="right">
                {isRequestLive(request) && (
                  <Button variant="default" size="xs" onClick={() => setEndingRequest(request)}>
                    {t(`${getEndAction(request)}.action`)}
                  </Button>
                )}
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {endingRequest && (
        <EndRequestModal request={endingRequest} onClose={() => setEndingRequest(null)} />
      )}
    </Table.ScrollContainer>
  );
}
