import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Column} from '../../../components/Layout';
import {RowCard} from '../../../components/RowCard';
import {useIsOnline} from '../../../context/connectivityContext';
import {useOpenScreen} from '../../../hooks/useOpenScreen';
import {CARD_GAP} from '../../../utils/theme';
import {useConfirmItems} from '../useConfirmItems';

export function OpenRequestsPrompt({requestCount}: {requestCount: number}) {
  const {t} = useTranslation('stock');
  const openScreen = useOpenScreen();
  return (
    requestCount > 0 && (
      <Column style={styles.prompt}>
        <RowCard
          icon="inbox-arrow-down-outline"
          tone="warning"
          title={t('openRequests', {count: requestCount})}
          onPress={() => openScreen('StockRequests')}
        />
      </Column>
    )
  );
}

export function ConfirmStalePrompt({staleCount}: {staleCount: number}) {
  const {t} = useTranslation('stock');
  const isOnline = useIsOnline();
  const {confirmItems} = useConfirmItems();
  const [isAsking, setIsAsking] = useState(false);
  return (
    staleCount > 0 && (
      <Column style={styles.prompt}>
        <Button
          isCompact
          variant="secondary"
          icon="check-all"
          label={t('confirmAllStale')}
          disabled={!isOnline}
          onPress={() => setIsAsking(true)}
        />
        {isAsking && (
          <ConfirmSheet
            icon="check-all"
            tone="success"
            title={t('confirmAllStale')}
            message={t('confirmAllMessage', {count: staleCount})}
            confirmLabel={t('confirmSame')}
            onConfirm={() => confirmItems('stale')}
            onClose={() => setIsAsking(false)}
          />
        )}
      </Column>
    )
  );
}

const styles = StyleSheet.create({prompt: {paddingVertical: CARD_GAP / 2}});
