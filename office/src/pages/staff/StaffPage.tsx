import {Button} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {staffRoutes} from '@seamlane/contract/staff';
import {IconUserPlus} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {PagedList} from '../../components/list/PagedList';
import {Page} from '../../components/Page';
import {InviteStaffModal} from './InviteStaffModal';
import {StaffTable} from './StaffTable';

export function StaffPage() {
  const {t} = useTranslation(['staff', 'common']);
  const staffQuery = useRouteQuery(staffRoutes.listStaff, {});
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
      <PagedList query={staffQuery}>{users => <StaffTable users={users} />}</PagedList>
      {isInviting && <InviteStaffModal onClose={stopInviting} />}
    </Page>
  );
}
