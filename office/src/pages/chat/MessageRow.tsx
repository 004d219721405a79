import {ActionIcon, Badge, Box, Divider, Group, Text} from '@mantine/core';
import {useClipboard} from '@mantine/hooks';
import {
  getMessageFiles,
  isPriceMessage,
  useMessageText,
  type Grouping,
} from '@seamlane/client/chat';
import {formatTime} from '@seamlane/contract';
import type {Message} from '@seamlane/contract/chat';
import type {Pricing} from '@seamlane/contract/quotes';
import {IconBolt, IconCheck, IconChecks, IconCopy} from '@tabler/icons-react';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {FilePreview} from '../../components/FilePreview';
import {MultilineText} from '../../components/MultilineText';
import classes from './chat.module.css';
import {PriceCard} from './PriceCard';

interface UserMessageProps {
  threadId: string;
  pricing: Pricing | undefined;
  message: Message;
  startsGroup: boolean;
  /** Someone at the supplier has read the message. */
  isRead: boolean;
  isHighlighted: boolean;
}

function MessageFooter({message, isRead}: Pick<UserMessageProps, 'message' | 'isRead'>) {
  const {t} = useTranslation('chat');
  const clipboard = useClipboard();
  const ReadIcon = isRead ? IconChecks : IconCheck;
  const CopyIcon = clipboard.copied ? IconCheck : IconCopy;
  const isOutgoing = message.senderKind === 'hq';
  return (
    <Group gap={6} fz="xs" c="dimmed">
      {formatTime(message.createdAt)}
      {isOutgoing && (
        <Group gap={2} c={isRead ? 'primary' : undefined}>
          <ReadIcon aria-hidden size={14} />
          {t(isRead ? 'read' : 'sent')}
        </Group>
      )}
      {message.body !== '' && (
        <ActionIcon
          variant="subtle"
          color="neutral"
          size={24}
          className={classes.copyButton}
          style={{order: isOutgoing ? -1 : 0}}
          aria-label={t(clipboard.copied ? 'copied' : 'copyText')}
          onClick={() => clipboard.copy(message.body)}>
          <CopyIcon aria-hidden size={14} />
        </ActionIcon>
      )}
    </Group>
  );
}

function TextBubble({message}: {message: Message}) {
  const heading = useMessageText().describeKind(message);
  if (message.body === '') {
    return null;
  }
  return (
    <div className={classes.bubble}>
      {heading && (
        <Text size="xs" fw={800} tt="uppercase">
          {heading}
        </Text>
      )}
      <MultilineText>{message.body}</MultilineText>
    </div>
  );
}

function UserMessage({
  message,
  startsGroup,
  isRead,
  isHighlighted,
  ...cardProps
}: UserMessageProps) {
  const {t} = useTranslation('chat');
  const {describeSender} = useMessageText();
  const isOutgoing = message.senderKind === 'hq';
  const files = getMessageFiles(message);
  return (
    <Box
      component="article"
      className={classes.message}
      mod={{
        outgoing: isOutgoing,
        urgent: message.urgent,
        'starts-group': startsGroup,
        highlighted: isHighlighted,
      }}>
      {startsGroup && (
        <Text size="xs" fw={700} c="dimmed">
          {describeSender(message)}
        </Text>
      )}
      {message.urgent && (
        <Badge color="danger" leftSection={<IconBolt aria-hidden size={14} />}>
          {t('urgent')}
        </Badge>
      )}
      {files.length > 0 && (
        <Group gap={4} maw="80%" justify={isOutgoing ? 'flex-end' : 'flex-start'}>
          {files.map(file => (
            <FilePreview key={file.id} file={file} size={128} />
          ))}
        </Group>
      )}
      {isPriceMessage(message) ? (
        <PriceCard {...cardProps} message={message} />
      ) : (
        <TextBubble message={message} />
      )}
      <MessageFooter message={message} isRead={isRead} />
    </Box>
  );
}

function Separator({label, color}: {label: string; color: string}) {
  return (
    <Divider
      mx="md"
      mt="md"
      mb={4}
      color="var(--seamlane-divider)"
      label={
        <Text size="xs" fw={800} tt="uppercase" c={color}>
          {label}
        </Text>
      }
    />
  );
}

/** `scrollIntoView` would scroll the page as well as the list. */
function scrollListToRow(row: HTMLElement | null) {
  const list = row?.closest('[role=log]');
  if (row && list) {
    const rowOffset = row.getBoundingClientRect().top - list.getBoundingClientRect().top;
    list.scrollBy({top: rowOffset - list.clientHeight / 4});
  }
}

export const MessageRow = memo(function MessageRow({
  startsDay,
  isFirstUnread,
  isInitiallyVisible,
  ...props
}: UserMessageProps & Grouping & {isFirstUnread: boolean; isInitiallyVisible: boolean}) {
  const {describeSeparator, describeSystemMessage} = useMessageText();
  const {message} = props;
  return (
    <div ref={isInitiallyVisible ? scrollListToRow : undefined} className={classes.row}>
      {(startsDay || isFirstUnread) && (
        <Separator
          label={describeSeparator(message.createdAt, {startsDay, isFirstUnread})}
          color={isFirstUnread ? 'primary' : 'dimmed'}
        />
      )}
      {message.kind === 'system' ? (
        <Text size="xs" c="dimmed" className={classes.systemLine}>
          {`${formatTime(message.createdAt)} · ${describeSystemMessage(message)}`}
        </Text>
      ) : (
        <UserMessage {...props} />
      )}
    </div>
  );
});
