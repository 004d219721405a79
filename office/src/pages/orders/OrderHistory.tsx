import {Box, Button, ScrollArea, Stack, Text} from '@mantine/core';
import {joinDetails, useLanguage} from '@seamlane/client';
import {formatTimestamp} from '@seamlane/contract';
import {orderRoutes, type HistoryEntry} from '@seamlane/contract/orders';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {Section} from '../../components/Page';
import {QueryView} from '../../components/QueryView';

function HistoryRow({
  entry: {type, values, actor, businessName, createdAt},
}: {
  entry: HistoryEntry;
}) {
  const {t} = useTranslation(['orderEvents', 'labels']);
  const language = useLanguage();
  const actorName = actor && (actor.name ?? t('labels:role.former_member'));
  return (
    <Box pl="sm" style={{borderLeft: '2px solid var(--seamlane-divider)'}}>
      <Text size="sm" fw={500}>
        {t(type, {...values})}
      </Text>
      <Text size="xs" c="dimmed">
        {joinDetails(formatTimestamp(createdAt, language), actorName, businessName)}
      </Text>
    </Box>
  );
}

export function OrderHistory({orderId}: {orderId: string}) {
  const {t} = useTranslation('orders');
  const [cursor, setCursor] = useState<string>();
  const query = useRouteQuery(orderRoutes.listOrderHistory, {params: {orderId}, query: {cursor}});
  return (
    <Section
      title={t('history')}
      actions={
        cursor && (
          <Button variant="subtle" size="xs" onClick={() => setCursor(undefined)}>
            {t('latestEntries')}
          </Button>
        )
      }>
      <QueryView query={query}>
        {({items, nextCursor}) => (
          <ScrollArea.Autosize
            key={cursor}
            mah={380}
            type="auto"
            offsetScrollbars="y"
            viewportProps={{tabIndex: 0}}>
            <Stack gap="sm">
              {items.map(entry => (
                <HistoryRow key={entry.id} entry={entry} />
              ))}
              {nextCursor && (
                <Button variant="light" size="xs" onClick={() => setCursor(nextCursor)}>
                  {t('earlierEntries')}
                </Button>
              )}
            </Stack>
          </ScrollArea.Autosize>
        )}
      </QueryView>
    </Section>
  );
}
