import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {IconButton} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {QueryView} from '../../components/QueryView';
import {ScrollBody} from '../../components/ScrollBody';
import {usePermission} from '../../context/sessionContext';
import {useOpenScreen} from '../../hooks/useOpenScreen';
import {useArchiveStockItemMutation, useGetStockItemQuery} from '../../services/stockApi';
import {Screen} from '../layout/Screen';
import {CountActions, RestoreAction} from './components/ItemActions';
import {ItemHistory} from './components/ItemHistory';
import {ItemOverview} from './components/ItemOverview';
import {ItemHolds, ItemPrices, ItemQuantities} from './components/ItemSections';
import {ItemSkeleton} from './skeleton';

export function StockItemScreen({route}: ScreenProps<'StockItem'>) {
  const params = {itemId: route.params.itemId};
  const {t} = useTranslation('stock');
  const openScreen = useOpenScreen();
  const canEdit = usePermission('stock.edit');
  const itemQuery = useGetStockItemQuery({params});
  const [archiveItem] = useArchiveStockItemMutation();
  const [isArchiving, setIsArchiving] = useState(false);
  const isEditable = canEdit && itemQuery.currentData?.isArchived === false;

  return (
    <Screen
      title={itemQuery.currentData?.styleNumber ?? t('item')}
      headerButtons={
        isEditable && (
          <IconButton
            icon="pencil-outline"
            tone="onPrimary"
            label={t('editItem')}
            onPress={() => openScreen('EditStockItem', params)}
          />
        )
      }
      menuActions={
        isEditable
          ? [{label: t('archive'), icon: 'archive-outline', onPress: () => setIsArchiving(true)}]
          : []
      }>
      <QueryView query={itemQuery} skeleton={<ItemSkeleton />}>
        {item => (
          <>
            <ScrollBody>
              <ItemOverview item={item} />
              <ItemQuantities item={item} />
              <ItemHolds item={item} />
              <ItemPrices item={item} />
              <ItemHistory item={item} />
            </ScrollBody>
            {!item.isArchived && item.variants.length > 0 && <CountActions item={item} />}
            {item.isArchived && canEdit && <RestoreAction itemId={item.id} />}
          </>
        )}
      </QueryView>
      {isArchiving && (
        <ConfirmSheet
          icon="archive-outline"
          title={t('archiveTitle')}
          message={t('archiveMessage')}
          confirmLabel={t('archive')}
          onConfirm={() => archiveItem({params}).unwrap()}
          onClose={() => setIsArchiving(false)}
        />
      )}
    </Screen>
  );
}
