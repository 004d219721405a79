import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../context/connectivityContext';
import {Banner} from './Banner';

/** Explains why the controls beside it are disabled. It renders nothing while online. */
export function OfflineNotice() {
  const {t} = useTranslation();
  return useIsOnline() ? null : (
    <Banner tone="warning" icon="wifi-off" message={t('needsConnection')} />
  );
}
