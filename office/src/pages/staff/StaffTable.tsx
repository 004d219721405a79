import {Avatar, Badge, Button, Group} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {staffRoutes, type StaffUser} from '@seamlane/contract/staff';
import {useTranslation} from 'react-i18next';
import {useCurrentStaff, useRouteMutation} from '../../api/hooks';
import {ConfirmModal} from '../../components/ConfirmModal';
import {CellText} from '../../components/list/CellText';
import {DataTable, type Column} from '../../components/list/DataTable';
import {showToast, useShowFailure} from '../../components/toasts';

function StaffActions({id: staffId, name, email, hasPassword}: StaffUser) {
  const {t} = useTranslation(['staff', 'common']);
  const showFailure = useShowFailure();
  const resending = useRouteMutation(staffRoutes.resendStaffInvitation);
  const removal = useRouteMutation(staffRoutes.removeStaff);
  const [isRemoving, {open: startRemoving, close: stopRemoving}] = useDisclosure();

  function resendInvitation() {
    resending.mutate(
      {params: {staffId}},
      {onSuccess: () => showToast('success', t('invitationSent', {email})), onError: showFailure},
    );
  }

  return (
    <Group gap="xs" justify="flex-end">
      {!hasPassword && (
        <Button
          variant="default"
          size="xs"
          loading={resending.isPending}
          onClick={resendInvitation}>
          {t('resend')}
        </Button>
      )}
      <Button variant="light" size="xs" color="danger" onClick={startRemoving}>
        {t('common:remove')}
      </Button>
      {isRemoving && (
        <ConfirmModal
          isDestructive
          title={t('removeTitle', {name})}
          message={t('removeMessage')}
          confirmLabel={t('common:remove')}
          onConfirm={() => removal.mutateAsync({params: {staffId}})}
          onClose={stopRemoving}
        />
      )}
    </Group>
  );
}

export function StaffTable({users}: {users: StaffUser[]}) {
  const {t} = useTranslation('staff');
  const currentUserId = useCurrentStaff()?.id;
  const columns: Column<StaffUser>[] = [
    {
      label: t('name'),
      renderCell: ({id, name, email}) => (
        <Group gap="sm" wrap="nowrap">
          <Avatar aria-hidden name={name} color="primary" size={44} />
          <div>
            <CellText detail={email}>
              <b>{name}</b>
            </CellText>
          </div>
          {id === currentUserId && <Badge>{t('you')}</Badge>}
        </Group>
      ),
    },
    {
      label: t('status'),
      width: 140,
      renderCell: ({hasPassword}) => (
        <Badge color={hasPassword ? 'success' : 'warning'}>
          {t(hasPassword ? 'active' : 'invited')}
        </Badge>
      ),
    },
  ];
  return (
    <DataTable
      rows={users}
      columns={columns}
      getRowKey={user => user.id}
      actions={{
        width: 270,
        renderCell: user => user.id !== currentUserId && <StaffActions {...user} />,
      }}
    />
  );
}
