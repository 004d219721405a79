import {joinDetails} from '@seamlane/client';
import {useStockText} from '@seamlane/client/stock';
import {formatQuantity, getCalendarDate} from '@seamlane/contract';
import {getItemTitle, type StockItem} from '@seamlane/contract/stock';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {PhotoStrip} from '../../../components/files/PhotoStrip';
import {Column, Row} from '../../../components/Layout';
import {Pill} from '../../../components/Pill';
import {RowCard} from '../../../components/RowCard';
import {Text} from '../../../components/Text';
import {useSession} from '../../../context/sessionContext';
import {useOpenScreen} from '../../../hooks/useOpenScreen';
import {useToday} from '../../../hooks/useServerTime';

const TOTALS = [
  {key: 'onHand', tone: 'text'},
  {key: 'held', tone: 'text'},
  {key: 'available', tone: 'primary'},
] as const;

function ConfirmationPill({item}: {item: StockItem}) {
  const {t} = useTranslation('stock');
  const today = useToday();
  const timeZone = useSession().business?.timeZone;

  function describeDate(confirmedAt: string) {
    const day = getCalendarDate(confirmedAt, timeZone);
    return day === today ? t('confirmedToday') : t('confirmedOn', {day});
  }

  return (
    <Pill
      label={item.lastConfirmedAt ? describeDate(item.lastConfirmedAt) : t('neverConfirmed')}
      tone={item.isStale ? 'warning' : 'success'}
      icon={item.isStale ? 'clock-alert-outline' : 'check-circle-outline'}
    />
  );
}

/** An item's photos, name and totals, and whatever about it needs attention. */
export function ItemOverview({item}: {item: StockItem}) {
  const {t} = useTranslation(['stock', 'labels']);
  const {formatUnits} = useStockText();
  const openScreen = useOpenScreen();
  const details = joinDetails(
    item.name && item.styleNumber,
    item.category && t(`labels:category.${item.category}`),
  );

  return (
    <>
      <Row wrap gap={12}>
        {item.photos.length > 0 && (
          <Column style={styles.photos}>
            <PhotoStrip photos={item.photos} size={104} />
          </Column>
        )}
        <Column gap={6} align="flex-start" style={styles.heading}>
          <Text variant="title">{getItemTitle(item)}</Text>
          {details !== '' && (
            <Text variant="small" tone="muted">
              {details}
            </Text>
          )}
          <ConfirmationPill item={item} />
        </Column>
      </Row>
      <Card style={styles.totals}>
        {TOTALS.map(({key, tone}) => (
          <Column
            key={key}
            accessible
            role="group"
            aria-label={`${t(key)} ${formatUnits(item[key], item.unit)}`}
            gap={2}
            align="center"
            style={styles.total}>
            <Text variant="label" tone="muted">
              {t(key)}
            </Text>
            <Text variant="section" tone={tone}>
              {formatQuantity(item[key])}
            </Text>
            <Text variant="caption" tone="muted">
              {t(`labels:unit.${item.unit}`)}
            </Text>
          </Column>
        ))}
      </Card>
      {item.isArchived && (
        <Banner tone="neutral" icon="archive-outline" message={t('archivedNotice')} />
      )}
      {item.shortfall > 0 && (
        <Banner
          tone="danger"
          message={t('shortfall', {amount: formatUnits(item.shortfall, item.unit)})}
        />
      )}
      {item.hasOpenRequest && (
        <RowCard
          icon="inbox-arrow-down-outline"
          tone="warning"
          title={t('itemHasRequest')}
          onPress={() => openScreen('StockRequests')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photos: {maxWidth: '100%'},
  heading: {flexGrow: 1, flexShrink: 1, flexBasis: 180},
  totals: {flexDirection: 'row', flexWrap: 'wrap'},
  total: {flexGrow: 1},
});
