import {calculateTotal, formatMoney, formatQuantity, type PriceBasis} from '@seamlane/contract';
import {calculateTargetGap, type Price, type Pricing} from '@seamlane/contract/quotes';
import {useTranslation} from 'react-i18next';

export interface Badge {
  label: string;
  tone: 'success' | 'warning' | 'danger' | 'neutral';
}

export interface Fact {
  label: string;
  value: string;
}

/** Returns functions that word prices for one thread. Without `pricing` they omit what depends on it. */
export function usePriceText(pricing: Pricing | undefined) {
  const {t} = useTranslation('quotes');
  const {t: translateLabel} = useTranslation('labels');
  const unit = pricing ? translateLabel(`unit.${pricing.unit}`) : '';
  const describeQuantity = (quantity: number) => `${formatQuantity(quantity)} ${unit}`.trim();

  return {
    unit,
    describeQuantity,
    describeBasis: (priceBasis: PriceBasis): string => {
      if (priceBasis > 1) {
        return t('perQuantity', {quantity: describeQuantity(priceBasis)});
      }
      return pricing ? t(`perUnit.${pricing.unit}`) : translateLabel('priceBasis.1');
    },
    describeTotal: ({unitPrice, currency, priceBasis}: Price, quantity: number): Fact => ({
      label: t('totalFor', {quantity: describeQuantity(quantity)}),
      value: formatMoney(calculateTotal(quantity, unitPrice, priceBasis), currency),
    }),
    describeGap: (price: Price): Badge | undefined => {
      const gap = pricing && calculateTargetGap(price, pricing.target);
      if (!gap) {
        return undefined;
      }
      return {
        label: t(`gap.${gap.direction}`, {percent: gap.percent, target: pricing.target.unitPrice}),
        tone: gap.direction === 'above' ? 'warning' : 'success',
      };
    },
  };
}
