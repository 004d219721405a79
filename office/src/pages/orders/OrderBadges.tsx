import {Badge} from '@mantine/core';
import {ORDER_STATUS_TONES, useOrderFormat} from '@seamlane/client/orders';
import {isOrderInProduction, type OfficeOrderSummary} from '@seamlane/contract/orders';
import {useTranslation} from 'react-i18next';

/** The order's status, followed by whatever about it needs attention. */
export function OrderBadges({order}: {order: OfficeOrderSummary}) {
  const {t} = useTranslation(['orders', 'labels']);
  const {status, liveOfferCount, questionCount, winner} = order;
  const lateness = useOrderFormat().formatLateness(order);
  return (
    <>
      {status === 'offered' && liveOfferCount === 0 ? (
        <Badge color="danger">{t('needsSupplier')}</Badge>
      ) : (
        <Badge color={ORDER_STATUS_TONES[status]}>{t(`labels:orderStatus.${status}`)}</Badge>
      )}
      {questionCount > 0 && <Badge color="danger">{t('questions', {count: questionCount})}</Badge>}
      {lateness && <Badge color="danger">{lateness}</Badge>}
      {winner?.isClosed && isOrderInProduction(status) && (
        <Badge color="danger">{t('supplierClosed')}</Badge>
      )}
    </>
  );
}
