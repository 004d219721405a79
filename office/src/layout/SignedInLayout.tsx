import {AppShell, Burger, Group, ScrollArea, Text} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {IconCloudOff} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {Outlet, ScrollRestoration} from 'react-router';
import {useIsDisconnected, useLiveUpdates} from '../api/socket';
import {Mark} from '../components/Mark';
import {AccountMenu} from './AccountMenu';
import {Navigation} from './Navigation';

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

function ConnectionNotice() {
  const {t} = useTranslation();
  return (
    <Group
      role="alert"
      h="100%"
      px="md"
      gap="xs"
      justify="center"
      wrap="nowrap"
      c="warning"
      bg="var(--mantine-color-warning-light)">
      <IconCloudOff aria-hidden size={20} />
      <Text size="sm" fw={600} lh="xs">
        {t('connectionLost')}
      </Text>
    </Group>
  );
}

export function SignedInLayout({token}: {token: string}) {
  const {t} = useTranslation();
  const [isMenuOpen, {toggle: toggleMenu, close: closeMenu}] = useDisclosure();
  const isDisconnected = useIsDisconnected();
  useLiveUpdates(token);

  return (
    <AppShell
      padding={{base: 'md', sm: 'lg'}}
      footer={{height: 48, collapsed: !isDisconnected}}
      header={{height: {base: 56, md: 0}}}
      navbar={{width: 228, breakpoint: 'md', collapsed: {mobile: !isMenuOpen}}}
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
          <Navigation onNavigate={closeMenu} />
        </AppShell.Section>
        <AccountMenu />
      </AppShell.Navbar>
      <AppShell.Main bg="var(--seamlane-page)">
        <Outlet />
        <ScrollRestoration getKey={location => location.pathname} />
      </AppShell.Main>
      <AppShell.Footer>{isDisconnected && <ConnectionNotice />}</AppShell.Footer>
    </AppShell>
  );
}
