import {useOrderFormat} from '@seamlane/client/orders';
import {getTargetPrice, type ThreadSummary} from '@seamlane/contract/orders';
import {useTranslation} from 'react-i18next';

/** Returns the agreed price, or the target price until there is one, with its label. */
export function useOrderPriceText(thread: ThreadSummary): string {
  const {t} = useTranslation('orders');
  const {formatPrice} = useOrderFormat();
  return thread.agreedPrice
    ? t('agreedAmount', {price: formatPrice(thread.agreedPrice)})
    : t('targetAmount', {price: formatPrice(getTargetPrice(thread))});
}
