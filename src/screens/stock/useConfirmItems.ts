import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import {useConfirmStockItemsMutation} from '../../services/stockApi';

/** Confirms quantities as unchanged. `confirmItems` shows a toast on success and rejects on failure. */
export function useConfirmItems() {
  const {t} = useTranslation('stock');
  const [confirmStockItems, {isLoading}] = useConfirmStockItemsMutation();

  async function confirmItems(itemIds: string[] | 'stale') {
    const {confirmedCount} = await confirmStockItems({body: {itemIds}}).unwrap();
    showToast('success', t('confirmedItems', {count: confirmedCount}));
  }

  return {confirmItems, isConfirming: isLoading};
}
