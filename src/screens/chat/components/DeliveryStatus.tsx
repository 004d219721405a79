import {useErrorText} from '@seamlane/client';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {messageRetried, type QueuedMessage} from '../../../features/outboxSlice';
import {useAppDispatch} from '../../../hooks/useStore';
import {useChat} from '../chatContext';

/** The progress of a queued message, or its failure with Discard and Retry. */
export function DeliveryStatus({message}: {message: QueuedMessage}) {
  const {t} = useTranslation('chat');
  const {describeFailure} = useErrorText();
  const {openOverlay} = useChat();
  const dispatch = useAppDispatch();
  const {clientId, failure, uploadedPercent: percent} = message;
  const confirmDiscard = () => openOverlay({type: 'discard', clientId});

  if (!failure) {
    return (
      <Row gap={4}>
        <Icon name="clock-outline" size={14} />
        <Text variant="caption" tone="neutral">
          {percent ? t('sendingPercent', {percent}) : t('sending')}
        </Text>
        {/* A slow upload holds up the messages behind it, so it can be abandoned. */}
        {message.attachments.length > 0 && (
          <IconButton icon="close-circle-outline" label={t('discard')} onPress={confirmDiscard} />
        )}
      </Row>
    );
  }
  return (
    <>
      <Text role="alert" variant="captionStrong" tone="danger" align="right">
        {`${t('failed')} · ${describeFailure(failure)}`}
      </Text>
      <Row wrap justify="flex-end" style={styles.actions}>
        <Button isCompact variant="neutral" label={t('discard')} onPress={confirmDiscard} />
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('retry')}
          onPress={() => dispatch(messageRetried(clientId))}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({actions: {paddingBottom: 4}});
