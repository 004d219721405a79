import {Badge, Divider, NavLink} from '@mantine/core';
import {attentionRoutes} from '@seamlane/contract/attention';
import {
  IconBellRinging,
  IconBuildingFactory2,
  IconClipboardList,
  IconContract,
  IconKey,
  IconShirt,
  IconUserCheck,
  IconUsers,
  type Icon,
} from '@tabler/icons-react';
import {sum} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {NavLink as RouterLink} from 'react-router';
import {useRouteQuery} from '../api/hooks';
import {PAGE_PATHS} from '../paths';

export function Navigation({onNavigate}: {onNavigate: () => void}) {
  const {t} = useTranslation();
  const attentionQuery = useRouteQuery(attentionRoutes.listAttentionItems, {query: {limit: 1}});
  const counts = attentionQuery.data?.counts ?? {};

  const renderLink = (path: string, label: string, LinkIcon: Icon, waitingCount = 0) => (
    <NavLink
      component={RouterLink}
      to={path}
      label={label}
      leftSection={<LinkIcon aria-hidden size={20} stroke={1.7} />}
      rightSection={
        waitingCount > 0 && (
          <Badge variant="filled" px={6} miw={22}>
            {waitingCount}
          </Badge>
        )
      }
      noWrap
      fw={600}
      bdrs="md"
      px="xs"
      mb={2}
      styles={{section: {marginInlineStart: 0}}}
      onClick={onNavigate}
    />
  );

  return (
    <>
      {renderLink(
        PAGE_PATHS.attention,
        t('attention'),
        IconBellRinging,
        sum(Object.values(counts)),
      )}
      {renderLink(PAGE_PATHS.orders, t('orders'), IconClipboardList)}
      {renderLink(PAGE_PATHS.stock, t('stock'), IconShirt)}
      {renderLink(PAGE_PATHS.suppliers, t('suppliers'), IconBuildingFactory2)}
      {renderLink(PAGE_PATHS.applications, t('applications'), IconUserCheck, counts.application)}
      <Divider m="xs" color="var(--seamlane-divider)" />
      {renderLink(PAGE_PATHS.agreement, t('agreement'), IconContract)}
      {renderLink(PAGE_PATHS.staff, t('staff'), IconUsers)}
      {renderLink(PAGE_PATHS.apiKeys, t('apiKeys'), IconKey)}
    </>
  );
}
