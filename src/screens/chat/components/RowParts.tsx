import {useMessageText} from '@seamlane/client/chat';
import type {Message} from '@seamlane/contract/chat';
import {StyleSheet, View} from 'react-native';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/themeContext';
import {applyOpacity, GUTTER, MIN_TOUCH_SIZE} from '../../../utils/theme';
import {useChat, type ChatEntry} from '../chatContext';

/** The line above the first message of a day and above the first unread message. */
export function Separator({
  instant,
  ...flags
}: {
  instant: string;
  startsDay: boolean;
  isFirstUnread?: boolean;
}) {
  const {tones} = useTheme();
  const label = useMessageText().describeSeparator(instant, flags);
  const tone = flags.isFirstUnread ? 'primary' : 'neutral';
  const lineStyle = [styles.line, {backgroundColor: applyOpacity(tones[tone], 0.2)}];
  return (
    <Row gap={12} style={styles.separator}>
      <View style={lineStyle} />
      <Text variant="label" tone={tone}>
        {label}
      </Text>
      <View style={lineStyle} />
    </Row>
  );
}

function KindHeading({message, isOutgoing}: {message: Message; isOutgoing: boolean}) {
  const heading = useMessageText().describeKind(message);
  return heading ? (
    <Text variant="label" tone={isOutgoing ? 'onPrimary' : 'primary'}>
      {heading}
    </Text>
  ) : null;
}

/** A message's text. Pressing it offers to copy it. */
export function TextBubble({message, isOutgoing}: {message: ChatEntry; isOutgoing: boolean}) {
  const {body, urgent, createdAt} = message;
  const {colors} = useTheme();
  const {openOverlay} = useChat();
  if (body === '') {
    return null;
  }
  const offerCopy = () => openOverlay({type: 'copy', body, createdAt});
  const incomingBorderColor = urgent ? colors.danger : colors.cardBorder;
  const sideStyle = isOutgoing
    ? [styles.outgoingBubble, {backgroundColor: colors.primary, borderColor: colors.primary}]
    : [styles.incomingBubble, {backgroundColor: colors.card, borderColor: incomingBorderColor}];

  return (
    <Touchable onPress={offerCopy} onLongPress={offerCopy} style={[styles.bubble, sideStyle]}>
      {'kind' in message && message.kind !== 'text' && (
        <KindHeading message={message} isOutgoing={isOutgoing} />
      )}
      <Text tone={isOutgoing ? 'onPrimary' : 'text'}>{body}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  separator: {paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 4},
  line: {flex: 1, height: 1},
  bubble: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    gap: 2,
    borderRadius: 18,
    borderWidth: 1,
  },
  outgoingBubble: {borderTopRightRadius: 6},
  incomingBubble: {borderTopLeftRadius: 6},
});
