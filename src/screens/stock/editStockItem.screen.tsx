import {isApiFailure, useSchemaForm} from '@seamlane/client';
import type {NewItem, StockItem} from '@seamlane/contract/stock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {QueryView} from '../../components/QueryView';
import {useOpenScreen} from '../../hooks/useOpenScreen';
import {useGetStockItemQuery, useUpdateStockItemMutation} from '../../services/stockApi';
import {Screen} from '../layout/Screen';
import {ItemEditor} from './editor/ItemEditor';
import {
  adoptRecounts,
  buildFormValues,
  itemFormSchema,
  listVariantChanges,
  type Variant,
} from './editor/itemForm';

function LoadedItemEditor({
  item,
  fetchLatestItem,
}: {
  item: StockItem;
  fetchLatestItem: () => Promise<StockItem>;
}) {
  const openScreen = useOpenScreen();
  const [initialValues] = useState(() => buildFormValues(item));
  const [loadedVariants, setLoadedVariants] = useState<Variant[]>(item.variants);
  const form = useSchemaForm(itemFormSchema, initialValues);
  const [updateItem] = useUpdateStockItemMutation();

  async function saveItem({variants, ...details}: NewItem) {
    const body = {...details, variantChanges: listVariantChanges(loadedVariants, variants)};
    try {
      await updateItem({params: {itemId: item.id}, body}).unwrap();
    } catch (error) {
      if (isApiFailure(error) && error.code === 'variant_recounted') {
        const latestItem = await fetchLatestItem();
        setLoadedVariants(adoptRecounts(form, loadedVariants, latestItem.variants));
      }
      throw error;
    }
  }

  return (
    <ItemEditor
      form={form}
      onSave={saveItem}
      onSaved={() => openScreen('StockItem', {itemId: item.id})}
    />
  );
}

export function EditStockItemScreen({route}: ScreenProps<'EditStockItem'>) {
  const {t} = useTranslation('stock');
  const itemQuery = useGetStockItemQuery({params: {itemId: route.params.itemId}});
  return (
    <Screen title={t('editItem')}>
      <QueryView query={itemQuery}>
        {item => (
          <LoadedItemEditor
            key={item.id}
            item={item}
            fetchLatestItem={() => itemQuery.refetch().unwrap()}
          />
        )}
      </QueryView>
    </Screen>
  );
}
