import type {StockListItem} from '@seamlane/contract/stock';
import {memo, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {FLOATING_BUTTON_CLEARANCE} from '../../../components/FloatingActions';
import {PagedList} from '../../../components/PagedList';
import {SwipeActions} from '../../../components/SwipeActions';
import {useIsOnline} from '../../../context/connectivityContext';
import {useOpenScreen} from '../../../hooks/useOpenScreen';
import {useToday} from '../../../hooks/useServerTime';
import {useShowFailure} from '../../../hooks/useShowFailure';
import {CARD_GAP, GUTTER, MAX_CONTENT_WIDTH} from '../../../utils/theme';
import {ItemGridSkeleton} from '../skeleton';
import {useConfirmItems} from '../useConfirmItems';
import {ItemCard} from './ItemCard';

const MIN_COLUMN_WIDTH = 180;

type ListProps = ComponentProps<typeof PagedList<StockListItem>>;

interface ItemGridProps extends Pick<
  ListProps,
  'query' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  /** Null unless the grid is selecting items. */
  selectedIds: string[] | null;
  onToggle: (itemId: string) => void;
}

interface GridCellProps extends Pick<ItemGridProps, 'onToggle'> {
  item: StockListItem;
  today: string;
  /** Undefined unless the grid is selecting items. */
  isSelected?: boolean;
}

const GridCell = memo(function GridCell({onToggle, ...cardProps}: GridCellProps) {
  const {t} = useTranslation('stock');
  const isOnline = useIsOnline();
  const openScreen = useOpenScreen();
  const showFailure = useShowFailure();
  const {confirmItems} = useConfirmItems();
  const {item, isSelected} = cardProps;
  const openItem = () => openScreen('StockItem', {itemId: item.id});
  const toggleItem = () => onToggle(item.id);
  const confirmItem = () => void confirmItems([item.id]).catch(showFailure);
  const isSelecting = isSelected !== undefined;
  const canConfirm = isOnline && !item.isArchived;

  // The card stays mounted in every mode: a remounted one treats the end of a long press as a tap.
  return (
    <SwipeActions
      recyclingKey={item.id}
      disabled={isSelecting || !canConfirm}
      actions={[{label: t('same'), icon: 'check', tone: 'success', onPress: confirmItem}]}>
      <ItemCard
        {...cardProps}
        onPress={isSelecting ? toggleItem : openItem}
        onLongPress={canConfirm ? toggleItem : undefined}
      />
    </SwipeActions>
  );
});

export function ItemGrid({selectedIds, onToggle, ...listProps}: ItemGridProps) {
  const today = useToday();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  return (
    <PagedList
      {...listProps}
      numColumns={Math.max(2, Math.floor(width / MIN_COLUMN_WIDTH))}
      skeleton={<ItemGridSkeleton />}
      keyExtractor={item => item.id}
      renderItem={({item}) => (
        <View style={styles.cell}>
          <GridCell
            item={item}
            today={today}
            isSelected={selectedIds?.includes(item.id)}
            onToggle={onToggle}
          />
        </View>
      )}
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
