import {joinDetails, useErrorText, useLanguage} from '@seamlane/client';
import {getRequestTone, summarizeRequestLines, useStockText} from '@seamlane/client/stock';
import {formatTimestamp} from '@seamlane/contract';
import {formatVariantName} from '@seamlane/contract/stock';
import {
  checkAvailability,
  getRequestStatusLabel,
  getRequestTotal,
  hasShortfall,
  type StockRequest,
} from '@seamlane/contract/stock-requests';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {NoticeCard} from '../../../components/NoticeCard';
import {Pill} from '../../../components/Pill';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/themeContext';
import {useOpenScreen} from '../../../hooks/useOpenScreen';
import {ItemPhoto} from '../../stock/components/ItemPhoto';

const KIND_STYLES = {
  check: {icon: 'clipboard-check-outline', tone: 'primary'},
  hold: {icon: 'lock-clock', tone: 'warning'},
} as const;

/** The item and the quantities that a request is about. It opens the item. */
function RequestedItem({request}: {request: StockRequest}) {
  const {colors} = useTheme();
  const {formatUnits} = useStockText();
  const openScreen = useOpenScreen();
  const {item} = request;
  const hasNamedVariant = request.lines.some(formatVariantName);
  return (
    <Touchable
      onPress={() => openScreen('StockItem', {itemId: item.id})}
      style={[styles.item, {backgroundColor: colors.raised}]}>
      <Row gap={10}>
        <ItemPhoto fileId={item.photo?.id} style={styles.photo} />
        <Column flex={1} gap={0}>
          <Text variant="name">{item.styleNumber}</Text>
          {item.name !== '' && (
            <Text variant="small" tone="neutral" numberOfLines={1}>
              {item.name}
            </Text>
          )}
          <Text variant="price" tone="primary">
            {formatUnits(getRequestTotal(request), item.unit)}
          </Text>
        </Column>
        <Icon name="chevron-right" />
      </Row>
      {hasNamedVariant &&
        summarizeRequestLines(request).map(({colour, quantities}) => (
          <Column key={colour} gap={0}>
            {colour !== '' && <Text variant="smallStrong">{colour}</Text>}
            <Text variant="small" tone="neutral">
              {quantities}
            </Text>
          </Column>
        ))}
    </Touchable>
  );
}

function RequestOutcome({request}: {request: StockRequest}) {
  const {t} = useTranslation(['stockRequests', 'labels']);
  const {describeAnswer} = useStockText();
  return (
    <>
      {hasShortfall(request) && <Banner tone="danger" message={t('holdIsShort')} />}
      <Column gap={6} align="flex-start">
        <Pill
          label={t(`labels:${getRequestStatusLabel(request)}`)}
          tone={getRequestTone(request)}
        />
        {request.answeredAt !== null && (
          <Text variant="caption" tone="muted">
            {describeAnswer(request)}
          </Text>
        )}
      </Column>
    </>
  );
}

/** `children` are the controls of an open request. */
export function RequestCard({request, children}: PropsWithChildren<{request: StockRequest}>) {
  const {t} = useTranslation('labels');
  const language = useLanguage();
  const {translateError} = useErrorText();
  const {icon, tone} = KIND_STYLES[request.kind];
  const isOpen = request.state === 'open';
  const shortage = isOpen && checkAvailability(request);

  return (
    <NoticeCard
      icon={icon}
      tone={isOpen ? tone : getRequestTone(request)}
      isHighlighted={isOpen}
      title={joinDetails(t(`stockRequestKind.${request.kind}`), request.order?.reference)}
      detail={formatTimestamp(request.createdAt, language)}>
      <RequestedItem request={request} />
      {request.note !== '' && <Text>{request.note}</Text>}
      {shortage && <Banner tone="warning" message={translateError(shortage)} />}
      {isOpen ? children : <RequestOutcome request={request} />}
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  item: {borderRadius: 12, padding: 10, gap: 6},
  photo: {width: 60, height: 60, borderRadius: 10},
});
