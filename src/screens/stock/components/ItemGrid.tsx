import type {StockListItem} from '@seamlane/contract/stock';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FLOATING_BUTTON_CLEARANCE} from '../../../components/FloatingActions';
import {PagedList} from '../../../components/PagedList';
import {SwipeActions} from '../../../components/SwipeActions';
import {useIsOnline} from '../../../context/connectivityContext';
import {useOpenScreen} from '../../../hooks/useOpenScreen';
import {useToday} from '../../../hooks/useServerTime';
import {useShowFailure} from '../../../hooks/useShowFailure';
import {CARD_GAP, GUTTER} from '../../../utils/theme';
import {ItemGridSkeleton} from '../skeleton';
import {useConfirmItems} from '../useConfirmItems';
import {ItemCard} from './ItemCard';

type ListProps = ComponentProps<typeof PagedList<StockListItem>>;

interface ItemGridProps extends Pick<
  ListProps,
  'query' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  /** Null unless the grid is selecting items. */
  selectedIds: string[] | null;
  onToggle: (itemId: string) => void;
}

export function ItemGrid({selectedIds, onToggle, ...listProps}: ItemGridProps) {
  const {t} = useTranslation('stock');
  const today = useToday();
  const isOnline = useIsOnline();
  const openScreen = useOpenScreen();
  const showFailure = useShowFailure();
  const {confirmItems} = useConfirmItems();

  function renderCard(item: StockListItem) {
    const openItem = () => openScreen('StockItem', {itemId: item.id});
    const toggleItem = () => onToggle(item.id);
    const confirmItem = () => void confirmItems([item.id]).catch(showFailure);
    if (selectedIds) {
      return (
        <ItemCard
          item={item}
          today={today}
          isSelected={selectedIds.includes(item.id)}
          onPress={toggleItem}
        />
      );
    }
    if (item.isArchived || !isOnline) {
      return <ItemCard item={item} today={today} onPress={openItem} />;
    }
    return (
      // The key stops a recycled cell from staying swiped open for another item.
      <SwipeActions
        key={item.id}
        actions={[{label: t('same'), icon: 'check', tone: 'success', onPress: confirmItem}]}>
        <ItemCard item={item} today={today} onPress={openItem} onLongPress={toggleItem} />
      </SwipeActions>
    );
  }

  return (
    <PagedList
      {...listProps}
      numColumns={2}
      skeleton={<ItemGridSkeleton />}
      keyExtractor={item => item.id}
      renderItem={({item}) => <View style={styles.cell}>{renderCard(item)}</View>}
      ItemSeparatorComponent={null}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER - CARD_GAP / 2, paddingBottom: FLOATING_BUTTON_CLEARANCE},
  header: {paddingHorizontal: CARD_GAP / 2},
  cell: {padding: CARD_GAP / 2},
});
