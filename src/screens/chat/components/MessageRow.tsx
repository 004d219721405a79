import {
  getMessageFiles,
  isPriceMessage,
  useMessageText,
  type Grouping,
} from '@seamlane/client/chat';
import {formatTime} from '@seamlane/contract';
import type {Message, MessageOfKind} from '@seamlane/contract/chat';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {Pill} from '../../../components/Pill';
import {Text} from '../../../components/Text';
import {useSession} from '../../../context/sessionContext';
import {useTheme} from '../../../context/themeContext';
import {applyOpacity, GUTTER} from '../../../utils/theme';
import type {ChatEntry} from '../chatContext';
import {QueuedAttachments, StoredAttachments} from './Attachments';
import {DeliveryStatus} from './DeliveryStatus';
import {PriceCard} from './PriceCard';
import {Separator, TextBubble} from './RowParts';

interface UserMessageProps {
  message: ChatEntry;
  startsGroup: boolean;
  /** Head office has read the message. */
  isRead: boolean;
}

function SystemLine({message}: {message: MessageOfKind<'system'>}) {
  const {describeSystemMessage} = useMessageText();
  return (
    <View style={[styles.systemLine, {backgroundColor: useTheme().colors.raised}]}>
      <Text variant="caption" tone="neutral" align="center">
        {`${formatTime(message.createdAt)} · ${describeSystemMessage(message)}`}
      </Text>
    </View>
  );
}

function SenderLabel({message}: {message: Message}) {
  const {t} = useTranslation('chat');
  const name = useMessageText().describeSender(message);
  return (
    <Text variant="captionStrong" tone="neutral" numberOfLines={1}>
      {message.senderKind === 'supplier' ? name : t('headOfficeSender', {name})}
    </Text>
  );
}

function Receipt({message, isRead}: {message: Message; isRead: boolean}) {
  const {t} = useTranslation('chat');
  const tone = isRead ? 'primary' : 'neutral';
  return (
    <Row gap={4}>
      <Text variant="caption" tone="neutral">
        {formatTime(message.createdAt)}
      </Text>
      {message.senderKind === 'supplier' && (
        <>
          <Icon name={isRead ? 'check-all' : 'check'} size={14} tone={tone} />
          <Text variant="caption" tone={tone}>
            {t(isRead ? 'read' : 'sent')}
          </Text>
        </>
      )}
    </Row>
  );
}

/** Renders queued and stored messages alike, so that a bubble stays mounted when it is stored. */
function UserMessage({message, startsGroup, isRead}: UserMessageProps) {
  const {t} = useTranslation('chat');
  const isOwn = message.senderId === useSession().user.id;
  const isStored = 'seq' in message;
  const isOutgoing = !isStored || message.senderKind === 'supplier';
  const files = isStored ? getMessageFiles(message) : [];

  return (
    <Column
      role="article"
      gap={4}
      style={[
        styles.frame,
        isOutgoing ? styles.outgoing : styles.incoming,
        startsGroup && styles.groupStart,
      ]}>
      {isStored && startsGroup && !isOwn && <SenderLabel message={message} />}
      {message.urgent && <Pill tone="danger" icon="lightning-bolt" label={t('urgent')} />}
      {files.length > 0 && <StoredAttachments files={files} isOutgoing={isOutgoing} />}
      {!isStored && message.attachments.length > 0 && (
        <QueuedAttachments attachments={message.attachments} />
      )}
      {isStored && isPriceMessage(message) ? (
        <PriceCard message={message} />
      ) : (
        <TextBubble message={message} isOutgoing={isOutgoing} />
      )}
      {isStored ? (
        <Receipt message={message} isRead={isRead} />
      ) : (
        <DeliveryStatus message={message} />
      )}
    </Column>
  );
}

export const MessageRow = memo(function MessageRow({
  startsDay,
  isFirstUnread,
  isHighlighted,
  ...props
}: UserMessageProps & Grouping & {isFirstUnread: boolean; isHighlighted: boolean}) {
  const {tones} = useTheme();
  const {message} = props;
  return (
    <View>
      {(startsDay || isFirstUnread) && (
        <Separator
          instant={message.createdAt}
          startsDay={startsDay}
          isFirstUnread={isFirstUnread}
        />
      )}
      <View style={isHighlighted && {backgroundColor: applyOpacity(tones.primary, 0.12)}}>
        {'kind' in message && message.kind === 'system' ? (
          <SystemLine message={message} />
        ) : (
          <UserMessage {...props} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {paddingHorizontal: GUTTER, paddingVertical: 3},
  groupStart: {paddingTop: 10},
  outgoing: {alignItems: 'flex-end', paddingLeft: 52},
  incoming: {alignItems: 'flex-start', paddingRight: 52},
  systemLine: {
    alignSelf: 'center',
    maxWidth: '84%',
    marginVertical: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 12,
  },
});
