import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/Button';
import {useOpenScreen} from '../../../hooks/useOpenScreen';

export function NotificationBell() {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <IconButton
      icon="bell-outline"
      tone="onPrimary"
      label={t('notifications')}
      onPress={() => openScreen('Notifications')}
    />
  );
}
