import {joinDetails} from '@seamlane/client';
import {useOrderFormat} from '@seamlane/client/orders';
import {isThreadWritable, STEP_KINDS} from '@seamlane/contract';
import type {OrderProgress, ThreadSummary} from '@seamlane/contract/orders';
import {memo, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {StoredImage} from '../../../components/files/StoredImage';
import {Icon, IconTile, type IconName} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {CountBadge} from '../../../components/Pill';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/themeContext';
import {usePrefetchThread} from '../../../services/ordersApi';
import {useOrderPriceText} from '../useOrderPriceText';
import {useThreadNavigation} from '../useThreadNavigation';
import {StatusPill} from './StatusPill';

const PICTURE_SIZE = 68;

function IconFact({icon, text}: {icon: IconName; text: string}) {
  return (
    <Row gap={5} style={styles.fact}>
      <Icon name={icon} size={16} />
      <Text variant="smallStrong">{text}</Text>
    </Row>
  );
}

function StepProgress({progress, lateness}: {progress: OrderProgress; lateness?: string}) {
  const {t} = useTranslation('orders');
  const {currentStep, currentStepDate, doneStepCount, shipDate} = progress;
  return (
    <Column gap={6}>
      <Row wrap gap={4} justify="space-between">
        <Text variant="caption" tone="muted">
          {currentStep
            ? t('stepDue', {step: `step.${currentStep}`, date: currentStepDate})
            : t('shippedOn', {date: shipDate})}
        </Text>
        <Text variant="captionStrong" tone={lateness ? 'danger' : 'muted'}>
          {lateness ?? `${doneStepCount}/${STEP_KINDS.length}`}
        </Text>
      </Row>
      <ProgressBar
        label={t('progress')}
        fraction={doneStepCount / STEP_KINDS.length}
        tone={currentStep ? 'primary' : 'success'}
      />
    </Column>
  );
}

export const OrderCard = memo(function OrderCard({thread}: {thread: ThreadSummary}) {
  const {threadId, pictureFileId, unreadCount, progress} = thread;
  const {t} = useTranslation(['orders', 'labels']);
  const {colors} = useTheme();
  const {formatOrderQuantity, formatLateness} = useOrderFormat();
  const {openOffer, openTab} = useThreadNavigation(threadId);
  const priceText = useOrderPriceText(thread);
  const prefetchThread = usePrefetchThread();
  const isOngoing = isThreadWritable(thread);

  // A card that has been on screen can then be opened offline.
  useEffect(() => {
    if (isOngoing) {
      void prefetchThread({params: {threadId}});
    }
  }, [isOngoing, prefetchThread, threadId]);

  return (
    <Card onPress={thread.offerState === 'accepted' ? () => openTab('chat') : openOffer}>
      <Row gap={12}>
        {pictureFileId ? (
          <StoredImage
            fileId={pictureFileId}
            style={[styles.picture, {backgroundColor: colors.raised}]}
          />
        ) : (
          <IconTile name="hanger" size={PICTURE_SIZE} />
        )}
        <Column flex={1} gap={2}>
          <Text variant="captionStrong" tone="muted">
            {joinDetails(thread.reference, t(`labels:orderKind.${thread.kind}`))}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {thread.title}
          </Text>
        </Column>
        {unreadCount > 0 && (
          <View
            accessible
            role="img"
            aria-label={t('unreadCount', {count: unreadCount})}
            style={styles.unread}>
            <CountBadge count={unreadCount} />
          </View>
        )}
      </Row>
      <Row wrap>
        <IconFact icon="package-variant-closed" text={formatOrderQuantity(thread)} />
        <IconFact icon="calendar-outline" text={t('dueOn', {date: thread.dueDate})} />
      </Row>
      {progress && isOngoing && (
        <StepProgress progress={progress} lateness={formatLateness(thread)} />
      )}
      <Row wrap>
        <Text variant="price" tone="primary" style={styles.price}>
          {priceText}
        </Text>
        <StatusPill thread={thread} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  picture: {width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: 14},
  unread: {alignSelf: 'flex-start'},
  fact: {marginRight: 8},
  price: {flexGrow: 1},
});
