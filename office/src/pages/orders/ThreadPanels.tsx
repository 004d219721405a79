import {Card, Group, Stack, Tabs, Title} from '@mantine/core';
import type {OrderStatus} from '@seamlane/contract';
import type {OfficeThread} from '@seamlane/contract/orders';
import {useTranslation} from 'react-i18next';
import {useListParams} from '../../components/list/useListParams';
import {ChatPanel} from '../chat/ChatPanel';
import {StepsPanel} from '../steps/StepsPanel';
import {AnswerForm} from './AnswerForm';
import {ThreadActions} from './ThreadActions';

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
  return (
    <Stack component="section" aria-label={businessName} gap="xs">
      <Group gap="xs">
        <Title order={2} mr="auto">
          {businessName}
        </Title>
        <ThreadActions thread={thread} orderStatus={orderStatus} />
      </Group>
      {thread.offerState === 'asked' && <AnswerForm thread={thread} />}
      <Tabs
        keepMounted={false}
        value={params.tab === 'steps' ? 'steps' : 'chat'}
        onChange={tab => updateParams({thread: threadId, tab})}>
        <Tabs.List mb="md">
          <Tabs.Tab value="chat" fw={600}>
            {t('tab.chat')}
          </Tabs.Tab>
          <Tabs.Tab value="steps" fw={600}>
            {t('tab.steps')}
          </Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel value="chat">
          <ChatPanel threadId={threadId} />
        </Tabs.Panel>
        <Tabs.Panel value="steps">
          <Card>
            <StepsPanel threadId={threadId} />
          </Card>
        </Tabs.Panel>
      </Tabs>
    </Stack>
  );
}
