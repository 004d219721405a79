import {Avatar, Badge, Button, Group, Table, Text} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {staffRoutes, type StaffUser} from '@seamlane/contract/staff';
import {useTranslation} from 'react-i18next';
import {useCurrentStaff, useRouteMutation} from '../../api/hooks';
import {ConfirmModal} from '../../components/ConfirmModal';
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
    <Group gap="xs" justify="flex-end" wrap="nowrap">
      {!hasPassword && (
        <Button variant="subtle" loading={resending.isPending} onClick={resendInvitation}>
          {t('resend')}
        </Button>
      )}
      <Button variant="subtle" color="danger" onClick={startRemoving}>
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

export function StaffRow({user}: {user: StaffUser}) {
  const {t} = useTranslation('staff');
  const isCurrentUser = useCurrentStaff()?.id === user.id;
  return (
    <Table.Tr>
      <Table.Td>
        <Group gap="sm" wrap="nowrap">
          <Avatar aria-hidden name={user.name} color="primary" size={36} />
          <Text size="sm" fw={700}>
            {user.name}
          </Text>
          {isCurrentUser && <Badge color="primary">{t('you')}</Badge>}
        </Group>
      </Table.Td>
      <Table.Td>{user.email}</Table.Td>
      <Table.Td>
        <Badge color={user.hasPassword ? 'success' : 'warning'}>
          {t(user.hasPassword ? 'active' : 'invited')}
        </Badge>
      </Table.Td>
      <Table.Td>{!isCurrentUser && <StaffActions {...user} />}</Table.Td>
    </Table.Tr>
  );
}
