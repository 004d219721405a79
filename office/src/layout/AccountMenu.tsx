import {Avatar, Menu, NavLink, useComputedColorScheme, useMantineColorScheme} from '@mantine/core';
import {useLanguage} from '@seamlane/client';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {IconLanguage, IconLogout, IconSelector, IconSunMoon} from '@tabler/icons-react';
import {noop} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {callRoute} from '../api/callRoute';
import {useCurrentStaff} from '../api/hooks';
import {setToken} from '../api/token';
import {changeLanguage} from '../i18n';

/** The browser signs out even when the server cannot be reached. */
function signOut() {
  callRoute(sessionRoutes.signOutStaff, {}).catch(noop);
  setToken(null);
}

export function AccountMenu() {
  const {t} = useTranslation(['common', 'labels']);
  const staff = useCurrentStaff();
  const {setColorScheme} = useMantineColorScheme();
  const otherLanguage = useLanguage() === 'en' ? 'zh' : 'en';
  const otherScheme = useComputedColorScheme() === 'dark' ? 'light' : 'dark';

  return (
    <Menu position="top" width="target">
      <Menu.Target>
        <NavLink
          component="button"
          bdrs="md"
          label={staff?.name ?? t('account')}
          leftSection={<Avatar aria-hidden name={staff?.name} color="primary" size={32} />}
          rightSection={<IconSelector aria-hidden size={16} />}
        />
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item
          leftSection={<IconLanguage aria-hidden size={16} />}
          onClick={() => changeLanguage(otherLanguage)}>
          {t(`labels:language.${otherLanguage}`)}
        </Menu.Item>
        <Menu.Item
          leftSection={<IconSunMoon aria-hidden size={16} />}
          onClick={() => setColorScheme(otherScheme)}>
          {t(`theme.${otherScheme}`)}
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
  );
}
