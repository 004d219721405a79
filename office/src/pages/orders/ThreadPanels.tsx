import {Card, Group, Stack, Title} from '@mantine/core';
import type {OrderStatus} from '@seamlane/contract';
import type {OfficeThread} from '@seamlane/contract/orders';
import {useTranslation} from 'react-i18next';
import {useListParams} from '../../components/list/useListParams';
import {ViewTabs} from '../../components/ViewTabs';
import {ChatPanel} from '../chat/ChatPanel';
import {StepsPanel} from '../steps/StepsPanel';
import {AnswerForm} from './AnswerForm';
import {ThreadActions} from './ThreadActions';

const TABS = ['chat', 'steps'] as const;

/** One supplier's open question, chat and steps. The URL's `tab` parameter selects the panel. */
export function ThreadPanels({
  thread,
  orderStatus,
}: {
  thread: OfficeThread;
  orderStatus: OrderStatus;
}) {
  const {t} = useTranslation('orders');
  const {params, updateParams} = useListParams();
  const {threadId, businessName} = thread;
  const tab = params.tab === 'steps' ? 'steps' : 'chat';

  return (
    <Stack component="section" aria-label={businessName} gap="xs">
      <Group gap="xs">
        <Title order={2} mr="auto">
          {businessName}
        </Title>
        <ThreadActions thread={thread} orderStatus={orderStatus} />
      </Group>
      <AnswerForm thread={thread} />
      <ViewTabs
        value={tab}
        options={TABS.map(value => ({value, label: t(`tab.${value}`)}))}
        onChange={value => updateParams({thread: threadId, tab: value})}>
        {tab === 'chat' ? (
          <ChatPanel threadId={threadId} />
        ) : (
          <Card padding="md">
            <StepsPanel threadId={threadId} />
          </Card>
        )}
      </ViewTabs>
    </Stack>
  );
}
