import {joinDetails} from '@seamlane/client';
import {useOrderFormat} from '@seamlane/client/orders';
import type {ThreadSummary} from '@seamlane/contract/orders';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Column} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/themeContext';
import {GUTTER, MIN_TOUCH_SIZE} from '../../../utils/theme';
import {useOrderPriceText} from '../useOrderPriceText';
import {useThreadNavigation} from '../useThreadNavigation';
import {StatusPill} from './StatusPill';

/** The order's status and terms above its tabs. It opens the brief. */
export function OrderSummaryBar({thread}: {thread: ThreadSummary}) {
  const {t} = useTranslation('orders');
  const {colors} = useTheme();
  const {formatOrderQuantity, formatLateness} = useOrderFormat();
  const {openOffer} = useThreadNavigation(thread.threadId);
  const priceText = useOrderPriceText(thread);
  const lateness = formatLateness(thread);
  return (
    <Touchable onPress={openOffer} style={[styles.bar, {backgroundColor: colors.card}]}>
      <Column flex={1} gap={0}>
        <Text variant="smallStrong">{joinDetails(formatOrderQuantity(thread), priceText)}</Text>
        <Text variant="caption" tone={lateness ? 'danger' : 'muted'}>
          {joinDetails(lateness, t('dueOn', {date: thread.dueDate}))}
        </Text>
      </Column>
      <StatusPill thread={thread} />
      <View role="img" aria-label={t('details')}>
        <Icon name="chevron-right" tone="primary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: GUTTER,
    paddingRight: 8,
    paddingTop: 8,
  },
});
