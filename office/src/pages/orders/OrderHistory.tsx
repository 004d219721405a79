import {Box, Stack, Text} from '@mantine/core';
import {joinDetails, useLanguage} from '@seamlane/client';
import {formatTimestamp} from '@seamlane/contract';
import {orderRoutes, type HistoryEntry} from '@seamlane/contract/orders';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {PageButtons} from '../../components/list/Pager';
import {Section} from '../../components/Page';
import {QueryView} from '../../components/QueryView';

const PAGE_SIZE = 8;

function HistoryRow({
  entry: {type, values, actor, businessName, createdAt},
}: {
  entry: HistoryEntry;
}) {
  const {t} = useTranslation(['orderEvents', 'labels']);
  const language = useLanguage();
  const erasedName = t('labels:role.former_member');
  const actorName = actor && (actor.name ?? erasedName);
  return (
    <Box pl="sm" style={{borderLeft: '2px solid var(--seamlane-divider)'}}>
      <Text size="sm" fw={500}>
        {t(type, {staffOwnerName: erasedName, ...values})}
      </Text>
      <Text size="xs" c="dimmed">
        {joinDetails(formatTimestamp(createdAt, language), actorName, businessName)}
      </Text>
    </Box>
  );
}

export function OrderHistory({orderId}: {orderId: string}) {
  const {t} = useTranslation('orders');
  const [cursors, setCursors] = useState<string[]>([]);
  const query = useRouteQuery(
    orderRoutes.listOrderHistory,
    {params: {orderId}, query: {cursor: cursors.at(-1), limit: PAGE_SIZE}},
    {keepsPreviousData: true},
  );
  return (
    <Section title={t('history')}>
      <QueryView query={query}>
        {({items, nextCursor}) => (
          <Stack gap="sm">
            {items.map(entry => (
              <HistoryRow key={entry.id} entry={entry} />
            ))}
            <PageButtons cursors={cursors} nextCursor={nextCursor} onChange={setCursors} />
          </Stack>
        )}
      </QueryView>
    </Section>
  );
}
