import {Avatar, Menu, NavLink, useComputedColorScheme, useMantineColorScheme} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {useLanguage} from '@seamlane/client';
import {accountRoutes} from '@seamlane/contract/accounts';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {IconLanguage, IconLock, IconLogout, IconSelector, IconSunMoon} from '@tabler/icons-react';
import {noop} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {callRoute} from '../api/callRoute';
import {useCurrentStaff} from '../api/hooks';
import {setToken} from '../api/token';
import {useShowFailure} from '../components/toasts';
import {changeLanguage} from '../i18n';
import {ChangePasswordModal} from '../pages/auth/ChangePasswordModal';

/** The browser signs out even when the server cannot be reached. */
function signOut() {
  callRoute(sessionRoutes.signOutStaff, {}).catch(noop);
  setToken(null);
}

export function AccountMenu() {
  const {t} = useTranslation(['common', 'auth', 'labels']);
  const staff = useCurrentStaff();
  const {setColorScheme} = useMantineColorScheme();
  const otherLanguage = useLanguage() === 'en' ? 'zh' : 'en';
  const otherScheme = useComputedColorScheme() === 'dark' ? 'light' : 'dark';
  const showFailure = useShowFailure();
  const [isChangingPassword, passwordModal] = useDisclosure();

  function switchLanguage() {
    changeLanguage(otherLanguage);
    callRoute(accountRoutes.updateStaffAccount, {body: {language: otherLanguage}}).catch(
      showFailure,
    );
  }

  return (
    <>
      <Menu position="top" width="target">
        <Menu.Target>
          <NavLink
            component="button"
            noWrap
            bdrs="md"
            label={staff?.name ?? t('account')}
            leftSection={<Avatar aria-hidden name={staff?.name} color="primary" size={32} />}
            rightSection={<IconSelector aria-hidden size={16} />}
          />
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item leftSection={<IconLanguage aria-hidden size={16} />} onClick={switchLanguage}>
            {t(`labels:language.${otherLanguage}`)}
          </Menu.Item>
          <Menu.Item
            leftSection={<IconSunMoon aria-hidden size={16} />}
            onClick={() => setColorScheme(otherScheme)}>
            {t(`theme.${otherScheme}`)}
          </Menu.Item>
          <Menu.Item leftSection={<IconLock aria-hidden size={16} />} onClick={passwordModal.open}>
            {t('auth:changePassword')}
          </Menu.Item>
          <Menu.Divider />
          <Menu.Item
            color="danger"
            leftSection={<IconLogout aria-hidden size={16} />}
            onClick={signOut}>
            {t('signOut')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {isChangingPassword && <ChangePasswordModal onClose={passwordModal.close} />}
    </>
  );
}
