import {joinDetails, useLanguage} from '@seamlane/client';
import {useStockText} from '@seamlane/client/stock';
import {formatCalendarDate, getCalendarDate} from '@seamlane/contract';
import type {StockListItem} from '@seamlane/contract/stock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useSession} from '../../../context/sessionContext';
import {useTheme} from '../../../context/themeContext';
import type {Tone} from '../../../utils/theme';
import {ItemPhoto} from './ItemPhoto';

/** Opaque, unlike `Pill`, so that it stays legible on any photo. */
function PhotoBadge({label, tone}: {label: string; tone: Tone | 'text'}) {
  return (
    <View style={[styles.badge, {backgroundColor: useTheme().colors.card}]}>
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

function ConfirmationDate({item, today}: {item: StockListItem; today: string}) {
  const {t} = useTranslation('stock');
  const language = useLanguage();
  const timeZone = useSession().business?.timeZone;

  function describeDate(confirmedAt: string) {
    const day = getCalendarDate(confirmedAt, timeZone);
    return day === today ? t('confirmedToday') : formatCalendarDate(day, language);
  }

  return (
    <Row gap={4}>
      <Icon
        size={14}
        name={item.isStale ? 'clock-alert-outline' : 'check-circle-outline'}
        tone={item.isStale ? 'warning' : 'success'}
      />
      <Text variant="caption" tone={item.isStale ? 'warning' : 'muted'} numberOfLines={1}>
        {item.lastConfirmedAt ? describeDate(item.lastConfirmedAt) : t('neverConfirmed')}
      </Text>
    </Row>
  );
}

interface ItemCardProps {
  item: StockListItem;
  today: string;
  /** Undefined unless the grid is selecting items. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function ItemCard({item, today, isSelected, ...pressHandlers}: ItemCardProps) {
  const {t} = useTranslation('stock');
  const {formatUnits, formatPrice} = useStockText();
  const {colors, cardShadow} = useTheme();
  const [firstTier] = item.priceTiers;
  const isSelectable = isSelected !== undefined;
  const borderColor = isSelected ? colors.primaryText : colors.cardBorder;

  return (
    <Touchable
      {...pressHandlers}
      // In a browser, another `role` would replace the element during the long press and lose `touchend`.
      aria-pressed={isSelected}
      accessibilityState={{selected: isSelected}}
      style={[styles.card, {backgroundColor: colors.card, borderColor, boxShadow: cardShadow}]}>
      <View>
        <ItemPhoto fileId={item.photos[0]?.id} style={styles.photo} />
        <Row gap={4} style={styles.marks}>
          {item.shortfall > 0 && <PhotoBadge label={t('short')} tone="danger" />}
          {item.isStale && <PhotoBadge label={t('stale')} tone="warning" />}
        </Row>
        <View style={styles.quantity}>
          {item.onHand === 0 ? (
            <PhotoBadge label={t('filter.out')} tone="danger" />
          ) : (
            <PhotoBadge label={formatUnits(item.onHand, item.unit)} tone="text" />
          )}
        </View>
        {isSelectable && (
          <View style={[styles.checkMark, {backgroundColor: colors.card}]}>
            <Icon
              size={26}
              name={isSelected ? 'check-circle' : 'circle-outline'}
              tone={isSelected ? 'primary' : 'neutral'}
            />
          </View>
        )}
      </View>
      <Column gap={3} style={styles.details}>
        <Text variant="name" numberOfLines={1}>
          {item.styleNumber}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {item.name || joinDetails(...item.colours) || t('unnamed')}
        </Text>
        <Text
          variant={firstTier && item.priceBasis === 1 ? 'price' : 'smallStrong'}
          tone={firstTier ? 'primary' : 'muted'}
          numberOfLines={1}
          style={styles.price}>
          {firstTier ? formatPrice(item, firstTier.unitPrice) : t('noPrice')}
        </Text>
        <ConfirmationDate item={item} today={today} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: 16, borderWidth: 1, overflow: 'hidden'},
  photo: {height: 156},
  marks: {position: 'absolute', top: 8, left: 8},
  quantity: {position: 'absolute', right: 8, bottom: 8},
  checkMark: {position: 'absolute', top: 6, right: 6, borderRadius: 13},
  badge: {borderRadius: 10, paddingHorizontal: 8, paddingVertical: 3},
  details: {padding: 10},
  price: {lineHeight: 22},
});
