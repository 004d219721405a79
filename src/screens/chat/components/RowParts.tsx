import {useMessageText} from '@seamlane/client/chat';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Column, Row} from '../../../components/Layout';
import {Pill} from '../../../components/Pill';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/themeContext';
import {applyOpacity, GUTTER, MIN_TOUCH_SIZE} from '../../../utils/theme';
import {useChat} from '../chatContext';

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

/** Aligns the parts of one message to its sender's side. */
export function MessageFrame({
  isOutgoing,
  isUrgent,
  startsGroup,
  senderLabel,
  children,
}: PropsWithChildren<{
  isOutgoing: boolean;
  isUrgent: boolean;
  startsGroup: boolean;
  senderLabel?: string;
}>) {
  const {t} = useTranslation('chat');
  return (
    <Column
      role="article"
      gap={4}
      style={[
        styles.frame,
        isOutgoing ? styles.outgoing : styles.incoming,
        startsGroup && styles.groupStart,
      ]}>
      {startsGroup && senderLabel ? (
        <Text variant="captionStrong" tone="neutral" numberOfLines={1}>
          {senderLabel}
        </Text>
      ) : null}
      {isUrgent && <Pill tone="danger" icon="lightning-bolt" label={t('urgent')} />}
      {children}
    </Column>
  );
}

/** A message's text. Pressing it offers to copy it. */
export function TextBubble({
  message: {body, urgent, createdAt},
  heading,
  isOutgoing,
}: {
  message: {body: string; urgent: boolean; createdAt: string};
  heading?: string;
  isOutgoing: boolean;
}) {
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
      {heading ? (
        <Text variant="label" tone={isOutgoing ? 'onPrimary' : 'primary'}>
          {heading}
        </Text>
      ) : null}
      <Text tone={isOutgoing ? 'onPrimary' : 'text'}>{body}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  separator: {paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 4},
  line: {flex: 1, height: 1},
  frame: {paddingHorizontal: GUTTER, paddingVertical: 3},
  groupStart: {paddingTop: 10},
  outgoing: {alignItems: 'flex-end', paddingLeft: 52},
  incoming: {alignItems: 'flex-start', paddingRight: 52},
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
