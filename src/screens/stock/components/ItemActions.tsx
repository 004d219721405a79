import {joinDetails} from '@seamlane/client';
import type {StockItem, VariantCount} from '@seamlane/contract/stock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../../components/Button';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {ActionBar} from '../../../components/ScrollBody';
import {showToast} from '../../../components/Toast';
import {useIsOnline} from '../../../context/connectivityContext';
import {usePermission} from '../../../context/sessionContext';
import {useShowFailure} from '../../../hooks/useShowFailure';
import {useRecountStockItemMutation, useRestoreStockItemMutation} from '../../../services/stockApi';
import {useConfirmItems} from '../useConfirmItems';
import {CountSheet} from './CountSheet';

export function CountActions({item}: {item: StockItem}) {
  const {t} = useTranslation('stock');
  const isOnline = useIsOnline();
  const canEdit = usePermission('stock.edit');
  const showFailure = useShowFailure();
  const {confirmItems, isConfirming} = useConfirmItems();
  const [recountItem] = useRecountStockItemMutation();
  const [isRecounting, setIsRecounting] = useState(false);

  async function saveCount(counts: VariantCount[]) {
    if (counts.length === 0) {
      await confirmItems([item.id]);
      return;
    }
    await recountItem({params: {itemId: item.id}, body: {counts}}).unwrap();
    showToast('success', t('countSaved'));
  }

  return (
    <ActionBar>
      <OfflineNotice />
      <ButtonRow>
        <Button
          isCompact
          flex={1}
          variant="secondary"
          label={t('confirmSame')}
          disabled={!isOnline || isConfirming}
          onPress={() => confirmItems([item.id]).catch(showFailure)}
        />
        {canEdit && (
          <Button
            isCompact
            flex={1}
            label={t('recount')}
            disabled={!isOnline}
            onPress={() => setIsRecounting(true)}
          />
        )}
      </ButtonRow>
      {isRecounting && (
        <CountSheet
          title={t('recount')}
          subtitle={joinDetails(item.styleNumber, item.name)}
          submitLabel={t('saveCount')}
          variants={item.variants}
          onSubmit={saveCount}
          onClose={() => setIsRecounting(false)}
        />
      )}
    </ActionBar>
  );
}

export function RestoreAction({itemId}: {itemId: string}) {
  const {t} = useTranslation('stock');
  const isOnline = useIsOnline();
  const showFailure = useShowFailure();
  const [restoreItem, {isLoading}] = useRestoreStockItemMutation();
  return (
    <ActionBar>
      <OfflineNotice />
      <Button
        isCompact
        label={t('restore')}
        isLoading={isLoading}
        disabled={!isOnline}
        onPress={() => restoreItem({params: {itemId}}).unwrap().catch(showFailure)}
      />
    </ActionBar>
  );
}
