import {Button, Group, Text} from '@mantine/core';
import {useLanguage} from '@seamlane/client';
import {formatTimestamp, isThreadWritable, type OrderStatus} from '@seamlane/contract';
import {offerRoutes} from '@seamlane/contract/offers';
import type {OfficeThread} from '@seamlane/contract/orders';
import {IconBellRinging} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {useRouteMutation} from '../../api/hooks';
import {showToast, useShowFailure} from '../../components/toasts';

export function ThreadActions({
  thread,
  orderStatus,
}: {
  thread: OfficeThread;
  orderStatus: OrderStatus;
}) {
  const {t} = useTranslation('orders');
  const language = useLanguage();
  const showFailure = useShowFailure();
  const remindSupplier = useRouteMutation(offerRoutes.remindSupplier);
  const {threadId, businessId, offerState, remindedAt} = thread;
  const sendReminder = () =>
    remindSupplier.mutate(
      {params: {threadId}},
      {onSuccess: () => showToast('success', t('reminderSent')), onError: showFailure},
    );

  return (
    <Group gap="xs">
      {remindedAt && (
        <Text size="xs" c="dimmed">
          {t('remindedAt', {time: formatTimestamp(remindedAt, language)})}
        </Text>
      )}
      {isThreadWritable({offerState, orderStatus}) && (
        <Button
          variant="default"
          size="xs"
          leftSection={<IconBellRinging aria-hidden size={14} />}
          loading={remindSupplier.isPending}
          onClick={sendReminder}>
          {t('remind')}
        </Button>
      )}
      <Button component={Link} to={`/suppliers/${businessId}`} variant="default" size="xs">
        {t('supplierProfile')}
      </Button>
    </Group>
  );
}
