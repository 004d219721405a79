import {Button, Card, Table, VisuallyHidden} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {staffRoutes} from '@seamlane/contract/staff';
import {IconUserPlus} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {InviteStaffModal} from './InviteStaffModal';
import {StaffRow} from './StaffRow';

export function StaffPage() {
  const {t} = useTranslation(['staff', 'auth', 'common']);
  const staff = useRouteQuery(staffRoutes.listStaff, {});
  const [isInviting, {open: startInviting, close: stopInviting}] = useDisclosure();

  return (
    <Page
      title={t('common:staff')}
      description={t('description')}
      actions={
        <Button leftSection={<IconUserPlus aria-hidden size={16} />} onClick={startInviting}>
          {t('invite')}
        </Button>
      }>
      <Card>
        <QueryView query={staff}>
          {({items}) => (
            <Table.ScrollContainer minWidth={720}>
              <Table>
                <Table.Thead>
                  <Table.Tr>
                    <Table.Th>{t('name')}</Table.Th>
                    <Table.Th>{t('auth:email')}</Table.Th>
                    <Table.Th>{t('status')}</Table.Th>
                    <Table.Th>
                      <VisuallyHidden>{t('common:moreActions')}</VisuallyHidden>
                    </Table.Th>
                  </Table.Tr>
                </Table.Thead>
                <Table.Tbody>
                  {items.map(user => (
                    <StaffRow key={user.id} user={user} />
                  ))}
                </Table.Tbody>
              </Table>
            </Table.ScrollContainer>
          )}
        </QueryView>
      </Card>
      {isInviting && <InviteStaffModal onClose={stopInviting} />}
    </Page>
  );
}
