import {Alert, Badge, Card, Divider, Group, Stack, Text} from '@mantine/core';
import {usePriceCard, type PriceMessage} from '@seamlane/client/chat';
import type {Pricing} from '@seamlane/contract/quotes';
import {IconMessage, IconReceipt, IconTag} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {MultilineText} from '../../components/MultilineText';
import {QuoteDecision} from './QuoteDecision';

interface PriceCardProps {
  threadId: string;
  pricing: Pricing | undefined;
  message: PriceMessage;
}

/** The card of a quote, a price request or a price reply. */
export function PriceCard({threadId, pricing, message}: PriceCardProps) {
  const {t} = useTranslation('quotes');
  const {status, price, facts, rejectReason, isOpen} = usePriceCard(message, pricing);
  const KindIcon = message.kind === 'quote' ? IconReceipt : IconTag;

  return (
    <Card w={330} maw="100%" padding="md">
      <Stack gap="xs">
        <Group justify="space-between" gap="xs" mih={22}>
          <Group gap={6} c="primary" fz="xs" fw={800} tt="uppercase">
            <KindIcon aria-hidden size={16} />
            {t(`title.${message.kind}`)}
          </Group>
          {status && <Badge color={status.tone}>{status.label}</Badge>}
        </Group>
        {price && (
          <div>
            <Group gap={6} align="baseline">
              <Text fz={22} fw={900} {...(price.isVoid && {c: 'dimmed', td: 'line-through'})}>
                {price.amount}
              </Text>
              <Text size="sm" c="dimmed">
                {price.basis}
              </Text>
            </Group>
            {price.gap && (
              <Text size="xs" fw={700} c={price.gap.tone}>
                {price.gap.label}
              </Text>
            )}
          </div>
        )}
        <Divider color="var(--seamlane-divider)" />
        <Stack gap={2}>
          {facts.map(({label, value}) => (
            <Group key={label} justify="space-between" gap="xs">
              <Text size="sm" c="dimmed">
                {label}
              </Text>
              <Text size="sm" fw={700}>
                {value}
              </Text>
            </Group>
          ))}
        </Stack>
        {message.body !== '' && <MultilineText>{message.body}</MultilineText>}
        {rejectReason && (
          <Alert role="note" color="neutral" p="xs" icon={<IconMessage aria-hidden />}>
            {rejectReason}
          </Alert>
        )}
        {message.kind === 'quote' && price && (
          <QuoteDecision
            params={{threadId, quoteId: message.payload.quoteId}}
            price={price}
            isDecidable={isOpen && pricing?.isWritable === true}
          />
        )}
      </Stack>
    </Card>
  );
}
