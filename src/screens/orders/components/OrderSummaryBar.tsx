import {useOrderFormat} from '@seamlane/client/orders';
import type {ThreadSummary} from '@seamlane/contract/orders';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/themeContext';
import {GUTTER} from '../../../utils/theme';
import {usePriceText} from '../usePriceText';
import {useThreadNavigation} from '../useThreadNavigation';
import {LatenessPill, StatusPill} from './StatusPills';

/** The order's status and terms above its tabs. It opens the brief. */
export function OrderSummaryBar({thread}: {thread: ThreadSummary}) {
  const {t} = useTranslation('orders');
  const {colors} = useTheme();
  const {formatOrderQuantity} = useOrderFormat();
  const {openOffer} = useThreadNavigation(thread.threadId);
  const priceText = usePriceText(thread);
  return (
    <Touchable onPress={openOffer} style={[styles.bar, {backgroundColor: colors.card}]}>
      <Row gap={0}>
        <Row wrap flex={1} gap={6}>
          <StatusPill thread={thread} />
          <LatenessPill thread={thread} />
        </Row>
        <Text variant="smallStrong" tone="primary">
          {t('details')}
        </Text>
        <Icon name="chevron-right" size={18} tone="primary" />
      </Row>
      <Text variant="caption" tone="muted">
        {[formatOrderQuantity(thread), priceText, t('dueOn', {date: thread.dueDate})].join(' · ')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {gap: 6, paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 2},
});
