import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollBody} from '../../components/ScrollBody';
import {LinkRow, SettingsGroup} from '../../components/SettingsGroup';
import {useOpenScreen} from '../../hooks/useOpenScreen';
import {Screen} from '../layout/Screen';
import {SignOutSheet} from '../layout/SignOutSheet';
import {NotificationSettings} from '../notifications/components/NotificationSettings';
import {AccountSettings} from './components/AccountSettings';
import {PreferenceSettings} from './components/PreferenceSettings';

export function SettingsScreen() {
  const {t} = useTranslation(['settings', 'common']);
  const openScreen = useOpenScreen();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen isTabRoot title={t('common:settings')}>
      <ScrollBody>
        <AccountSettings />
        <PreferenceSettings />
        <NotificationSettings />
        <SettingsGroup title={t('leave')}>
          <LinkRow
            icon="logout"
            tone="neutral"
            title={t('common:signOut')}
            onPress={() => setIsSigningOut(true)}
          />
          <LinkRow
            icon="account-remove-outline"
            tone="danger"
            title={t('deleteAccount')}
            onPress={() => openScreen('DeleteAccount')}
          />
        </SettingsGroup>
      </ScrollBody>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
