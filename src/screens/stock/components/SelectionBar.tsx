import {union} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../../components/Button';
import {Row} from '../../../components/Layout';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {ActionBar} from '../../../components/ScrollBody';
import {Text} from '../../../components/Text';
import {useIsOnline} from '../../../context/connectivityContext';
import {useShowFailure} from '../../../hooks/useShowFailure';
import {useConfirmItems} from '../useConfirmItems';

interface SelectionBarProps {
  selectedIds: string[];
  loadedIds: string[];
  /** Null ends the selection. */
  onChange: (selectedIds: string[] | null) => void;
}

export function SelectionBar({selectedIds, loadedIds, onChange}: SelectionBarProps) {
  const {t} = useTranslation(['stock', 'common']);
  const isOnline = useIsOnline();
  const showFailure = useShowFailure();
  const {confirmItems, isConfirming} = useConfirmItems();
  const endSelection = () => onChange(null);

  return (
    <ActionBar>
      <OfflineNotice />
      <Row justify="space-between">
        <Text role="status" variant="strong">
          {t('selectedCount', {itemCount: selectedIds.length})}
        </Text>
        <Button
          variant="link"
          label={t('selectShown', {itemCount: loadedIds.length})}
          onPress={() => onChange(union(selectedIds, loadedIds))}
        />
      </Row>
      <ButtonRow>
        <Button
          isCompact
          flex={1}
          variant="neutral"
          label={t('common:cancel')}
          onPress={endSelection}
        />
        <Button
          isCompact
          flex={2}
          label={t('confirmSame')}
          isLoading={isConfirming}
          disabled={!isOnline || selectedIds.length === 0}
          onPress={() => confirmItems(selectedIds).then(endSelection, showFailure)}
        />
      </ButtonRow>
    </ActionBar>
  );
}
