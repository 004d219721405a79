import {Group, ScrollArea, Stack, Tabs, Title} from '@mantine/core';
import type {OfficeOrder} from '@seamlane/contract/orders';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useListParams} from '../../components/list/useListParams';
import {Section} from '../../components/Page';
import {ChatPanel} from '../chat/ChatPanel';
import {StepsPanel} from '../steps/StepsPanel';
import {AnswerForm} from './AnswerForm';
import {OfferRow} from './OfferRow';
import {ThreadActions} from './ThreadActions';

/** The order's offers, and the chat and steps of the one that the URL's `thread` parameter selects. */
export function OrderThreads({order}: {order: OfficeOrder}) {
  const {t} = useTranslation('orders');
  const {params, updateParams} = useListParams();
  const {orderId, threads} = order;
  // The list is sorted by state, and a live update must not switch the chat that is being typed in.
  const [initialThreadId] = useState(threads[0]?.threadId);
  const selected =
    threads.find(thread => thread.threadId === params.thread) ??
    threads.find(thread => thread.offerState === 'accepted') ??
    threads.find(thread => thread.threadId === initialThreadId);

  return (
    <>
      <Section title={t('offers')}>
        <ScrollArea.Autosize mah={250} type="auto" mx={-8} my={-6}>
          {threads.map(thread => (
            <OfferRow
              key={thread.threadId}
              thread={thread}
              isSelected={thread === selected}
              onSelect={() => updateParams({thread: thread.threadId})}
            />
          ))}
        </ScrollArea.Autosize>
      </Section>
      {selected && (
        <Stack
          key={selected.threadId}
          component="section"
          aria-label={selected.businessName}
          gap="xs">
          <Group gap="xs">
            <Title order={2} mr="auto">
              {selected.businessName}
            </Title>
            <ThreadActions thread={selected} orderStatus={order.status} />
          </Group>
          {selected.offerState === 'asked' && <AnswerForm thread={selected} />}
          <Tabs
            keepMounted={false}
            value={params.tab === 'steps' ? 'steps' : 'chat'}
            onChange={tab => updateParams({thread: selected.threadId, tab})}>
            <Tabs.List mb="md">
              <Tabs.Tab value="chat" fw={600}>
                {t('tab.chat')}
              </Tabs.Tab>
              <Tabs.Tab value="steps" fw={600}>
                {t('tab.steps')}
              </Tabs.Tab>
            </Tabs.List>
            <Tabs.Panel value="chat">
              <ChatPanel threadId={selected.threadId} />
            </Tabs.Panel>
            <Tabs.Panel value="steps">
              <StepsPanel threadId={selected.threadId} />
            </Tabs.Panel>
          </Tabs>
        </Stack>
      )}
    </>
  );
}
