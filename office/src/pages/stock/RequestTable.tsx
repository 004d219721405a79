import {Anchor, Badge, Button, Group, Text} from '@mantine/core';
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
import {IconHanger} from '@tabler/icons-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {useRouteMutation} from '../../api/hooks';
import {ConfirmModal} from '../../components/ConfirmModal';
import {DataTable, type Column} from '../../components/list/DataTable';
import {RecordLink} from '../../components/list/RecordLink';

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

function RequestCell({request: {kind, order, createdAt, note}}: {request: StockRequest}) {
  const {t} = useTranslation('labels');
  const language = useLanguage();
  return (
    <>
      <Group gap="0 6px" fw={600}>
        {t(`stockRequestKind.${kind}`)}
        {order && (
          <Anchor inherit component={Link} to={`/orders/${order.id}`}>
            {order.reference}
          </Anchor>
        )}
      </Group>
      <Text size="xs" c="dimmed">
        {formatTimestamp(createdAt, language)}
      </Text>
      <Text size="xs" c="dimmed" lineClamp={3}>
        {note}
      </Text>
    </>
  );
}

function QuantityCell({request}: {request: StockRequest}) {
  const {formatUnits} = useStockText();
  return (
    <>
      <b>{formatUnits(getRequestTotal(request), request.item.unit)}</b>
      {summarizeRequestLines(request).map(({colour, quantities}) => (
        <Text key={colour} size="xs" c="dimmed">
          <b>{colour}</b> {quantities}
        </Text>
      ))}
    </>
  );
}

function StatusCell({request}: {request: StockRequest}) {
  const {t} = useTranslation(['stock', 'labels']);
  const {describeAnswer} = useStockText();
  return (
    <>
      <Group gap={6}>
        <Badge color={getRequestTone(request)}>
          {t(`labels:${getRequestStatusLabel(request)}`)}
        </Badge>
        {hasShortfall(request) && <Badge color="danger">{t('short')}</Badge>}
      </Group>
      <Text size="xs" c="dimmed" mt={4}>
        {describeAnswer(request)}
      </Text>
    </>
  );
}

interface RequestTableProps {
  requests: StockRequest[];
  showsItem?: boolean;
}

export function RequestTable({requests, showsItem}: RequestTableProps) {
  const {t} = useTranslation('stock');
  const [endingRequest, setEndingRequest] = useState<StockRequest | null>(null);
  const itemColumn: Column<StockRequest> = {
    label: t('item'),
    renderCell: ({item, businessName}) => (
      <RecordLink
        to={`/stock/${item.id}`}
        title={item.styleNumber}
        detail={businessName}
        photoId={item.photo?.id}
        icon={IconHanger}
      />
    ),
  };
  const columns: Column<StockRequest>[] = [
    {label: t('request'), renderCell: request => <RequestCell request={request} />},
    {
      label: t('quantity'),
      width: showsItem ? '23%' : '38%',
      renderCell: request => <QuantityCell request={request} />,
    },
    {label: t('status'), width: '18%', renderCell: request => <StatusCell request={request} />},
  ];
  const renderEndButton = (request: StockRequest) =>
    isRequestLive(request) && (
      <Button variant="default" size="xs" onClick={() => setEndingRequest(request)}>
        {t(`${getEndAction(request)}.action`)}
      </Button>
    );

  return (
    <>
      <DataTable
        rows={requests}
        columns={showsItem ? [itemColumn, ...columns] : columns}
        actions={{width: 112, renderCell: renderEndButton}}
        getRowKey={request => request.id}
      />
      {endingRequest && (
        <EndRequestModal request={endingRequest} onClose={() => setEndingRequest(null)} />
      )}
    </>
  );
}
