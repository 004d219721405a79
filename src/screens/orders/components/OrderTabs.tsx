import {canReadTechPack, type ThreadState} from '@seamlane/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {OrderTab} from '../../../../models/navigation';
import {Row} from '../../../components/Layout';
import {CountBadge} from '../../../components/Pill';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/themeContext';
import {MIN_TOUCH_SIZE} from '../../../utils/theme';

export function listOrderTabs(thread: ThreadState | undefined): OrderTab[] {
  const hasLostTechPack = thread !== undefined && !canReadTechPack(thread.offerState);
  return hasLostTechPack ? ['chat', 'steps'] : ['chat', 'steps', 'tech-pack'];
}

interface OrderTabsProps {
  tabs: OrderTab[];
  selectedTab: OrderTab;
  unreadCount: number;
  onSelect: (tab: OrderTab) => void;
}

export function OrderTabs({tabs, selectedTab, unreadCount, onSelect}: OrderTabsProps) {
  const {t} = useTranslation('orders');
  const {colors} = useTheme();
  return (
    <Row
      role="tablist"
      gap={0}
      align="stretch"
      style={[styles.tabs, {backgroundColor: colors.card, borderColor: colors.cardBorder}]}>
      {tabs.map(tab => {
        const isSelected = tab === selectedTab;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            style={[styles.tab, {borderColor: isSelected ? colors.primaryText : colors.card}]}>
            <Text variant="name" tone={isSelected ? 'primary' : 'muted'}>
              {t(`tab.${tab}`)}
            </Text>
            {tab === 'chat' && !isSelected && <CountBadge count={unreadCount} />}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: {borderBottomWidth: 1},
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderBottomWidth: 3,
  },
});
