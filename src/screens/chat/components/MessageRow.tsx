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
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useSession} from '../../../context/sessionContext';
import {useTheme} from '../../../context/themeContext';
import {applyOpacity} from '../../../utils/theme';
import {StoredAttachments} from './Attachments';
import {PriceCard} from './PriceCard';
import {MessageFrame, Separator, TextBubble} from './RowParts';

interface UserMessageProps {
  message: Message;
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

function ReadMark({isRead}: {isRead: boolean}) {
  const {t} = useTranslation('chat');
  const tone = isRead ? 'primary' : 'neutral';
  return (
    <>
      <Icon name={isRead ? 'check-all' : 'check'} size={14} tone={tone} />
      <Text variant="caption" tone={tone}>
        {t(isRead ? 'read' : 'sent')}
      </Text>
    </>
  );
}

function UserMessage({message, startsGroup, isRead}: UserMessageProps) {
  const {t} = useTranslation('chat');
  const {describeKind, describeSender} = useMessageText();
  const isOwn = message.senderId === useSession().user.id;
  const isOutgoing = message.senderKind === 'supplier';
  const name = describeSender(message);
  const senderLabel = isOutgoing ? name : t('headOfficeSender', {name});
  const files = getMessageFiles(message);

  return (
    <MessageFrame
      isOutgoing={isOutgoing}
      isUrgent={message.urgent}
      startsGroup={startsGroup}
      senderLabel={isOwn ? undefined : senderLabel}>
      {files.length > 0 && <StoredAttachments files={files} isOutgoing={isOutgoing} />}
      {isPriceMessage(message) ? (
        <PriceCard message={message} />
      ) : (
        <TextBubble message={message} heading={describeKind(message)} isOutgoing={isOutgoing} />
      )}
      <Row gap={4}>
        <Text variant="caption" tone="neutral">
          {formatTime(message.createdAt)}
        </Text>
        {isOutgoing && <ReadMark isRead={isRead} />}
      </Row>
    </MessageFrame>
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
        {message.kind === 'system' ? <SystemLine message={message} /> : <UserMessage {...props} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  systemLine: {
    alignSelf: 'center',
    maxWidth: '84%',
    marginVertical: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 12,
  },
});
