import {isApiFailure} from '@seamlane/client';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {ActionBar} from '../../../components/ScrollBody';
import {showToast} from '../../../components/Toast';
import {useIsOnline} from '../../../context/connectivityContext';
import {usePermission} from '../../../context/sessionContext';
import {useShowFailure} from '../../../hooks/useShowFailure';
import {useAcknowledgeTechPackMutation} from '../../../services/techPackApi';

export function AcknowledgeBar({threadId, version}: {threadId: string; version: number}) {
  const {t} = useTranslation('techPack');
  const isOnline = useIsOnline();
  const canAcknowledge = usePermission('techPack.acknowledge');
  const showFailure = useShowFailure();
  const [acknowledgeTechPack, {isLoading, isSuccess, originalArgs, error}] =
    useAcknowledgeTechPackMutation();
  if (!canAcknowledge || (isApiFailure(error) && error.status === 403)) {
    return null;
  }

  // The bar stays mounted until the tech pack has been fetched again.
  const isAcknowledged = isSuccess && originalArgs?.body.version === version;
  const acknowledgeVersion = () =>
    acknowledgeTechPack({params: {threadId}, body: {version}})
      .unwrap()
      .then(() => showToast('success', t('acknowledged', {version})), showFailure);

  return (
    <ActionBar>
      <OfflineNotice />
      <Button
        icon="check"
        label={t('acknowledge', {version})}
        disabled={!isOnline || isAcknowledged}
        isLoading={isLoading}
        onPress={acknowledgeVersion}
      />
    </ActionBar>
  );
}
