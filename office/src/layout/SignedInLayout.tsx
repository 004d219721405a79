import {AppShell, Burger, Group, NavLink, ScrollArea, Text} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {
  IconBellRinging,
  IconBuildingFactory2,
  IconClipboardList,
  IconContract,
  IconKey,
  IconShirt,
  IconUserCheck,
  IconUsers,
} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {Outlet, NavLink as RouterLink, ScrollRestoration} from 'react-router';
import {useLiveUpdates} from '../api/socket';
import {Mark} from '../components/Mark';
import {AccountMenu} from './AccountMenu';

const DESTINATIONS = [
  {path: '/', labelKey: 'attention', Icon: IconBellRinging},
  {path: '/orders', labelKey: 'orders', Icon: IconClipboardList},
  {path: '/stock', labelKey: 'stock', Icon: IconShirt},
  {path: '/suppliers', labelKey: 'suppliers', Icon: IconBuildingFactory2},
  {path: '/applications', labelKey: 'applications', Icon: IconUserCheck},
  {path: '/agreement', labelKey: 'agreement', Icon: IconContract},
  {path: '/staff', labelKey: 'staff', Icon: IconUsers},
  {path: '/api-keys', labelKey: 'apiKeys', Icon: IconKey},
] as const;

function Brand() {
  return (
    <Group gap={10}>
      <Mark size={32} />
      <Text fz={18} fw={800}>
        Seamlane
      </Text>
    </Group>
  );
}

export function SignedInLayout({token}: {token: string}) {
  const {t} = useTranslation();
  const [isMenuOpen, {toggle: toggleMenu, close: closeMenu}] = useDisclosure();
  useLiveUpdates(token);

  return (
    <AppShell
      padding="lg"
      header={{height: {base: 56, md: 0}}}
      navbar={{width: 220, breakpoint: 'md', collapsed: {mobile: !isMenuOpen}}}
      style={{'--app-shell-border-color': 'var(--seamlane-card-border)'}}>
      <AppShell.Header hiddenFrom="md">
        <Group h="100%" px="md">
          <Burger opened={isMenuOpen} onClick={toggleMenu} size="sm" aria-label={t('menu')} />
          <Brand />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="sm">
        <AppShell.Section visibleFrom="md" p="xs" mb="sm">
          <Brand />
        </AppShell.Section>
        <AppShell.Section grow component={ScrollArea}>
          {DESTINATIONS.map(({path, labelKey, Icon}) => (
            <NavLink
              key={path}
              component={RouterLink}
              to={path}
              label={t(labelKey)}
              leftSection={<Icon aria-hidden size={20} stroke={1.7} />}
              fw={600}
              bdrs="md"
              mb={2}
              onClick={closeMenu}
            />
          ))}
        </AppShell.Section>
        <AccountMenu />
      </AppShell.Navbar>
      <AppShell.Main bg="var(--seamlane-page)">
        <Outlet />
        <ScrollRestoration getKey={location => location.pathname} />
      </AppShell.Main>
    </AppShell>
  );
}
