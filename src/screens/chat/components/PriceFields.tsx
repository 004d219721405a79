import {usePriceText} from '@seamlane/client/chat';
import {CURRENCIES, priceSchema} from '@seamlane/contract';
import type {Price, Pricing} from '@seamlane/contract/quotes';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FieldRow} from '../../../components/form/Field';
import {SelectField} from '../../../components/form/SelectField';
import {TextField} from '../../../components/form/TextField';
import {Column} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/themeContext';
import {FactRow} from './PriceCard';

const CURRENCY_OPTIONS = CURRENCIES.map(currency => ({value: currency, label: currency}));

interface PriceFieldsProps {
  pricing: Pricing;
  /** The quantity that the total is for. */
  quantity: number;
}

function PricePreview({price, pricing, quantity}: PriceFieldsProps & {price: Price}) {
  const {colors} = useTheme();
  const {describeGap, describeTotal} = usePriceText(pricing);
  const gap = describeGap(price);
  return (
    <Column gap={2} style={[styles.preview, {backgroundColor: colors.page}]}>
      <FactRow {...describeTotal(price, quantity)} />
      {gap && (
        <Text variant="captionStrong" tone={gap.tone}>
          {gap.label}
        </Text>
      )}
    </Column>
  );
}

/** The unit price and currency of the enclosing `FormProvider`, with the total as they are typed. */
export function PriceFields(props: PriceFieldsProps) {
  const {t} = useTranslation('quotes');
  const {describeBasis} = usePriceText(props.pricing);
  const {control} = useFormContext<Price>();
  const [typedPrice, currency, priceBasis] = useWatch({
    control,
    name: ['unitPrice', 'currency', 'priceBasis'],
  });
  const unitPrice = priceSchema.safeParse(typedPrice).data;

  return (
    <Column gap={8}>
      <FieldRow>
        <TextField
          control={control}
          name="unitPrice"
          kind="decimal"
          label={t('unitPrice')}
          hint={describeBasis(priceBasis)}
        />
        <SelectField
          control={control}
          name="currency"
          label={t('currency')}
          options={CURRENCY_OPTIONS}
        />
      </FieldRow>
      {unitPrice !== undefined && (
        <PricePreview {...props} price={{unitPrice, currency, priceBasis}} />
      )}
    </Column>
  );
}

/** The lead time of the enclosing `FormProvider`. */
export function LeadTimeField() {
  const {t} = useTranslation('quotes');
  const {control} = useFormContext<{leadDays: string}>();
  return (
    <TextField
      control={control}
      name="leadDays"
      kind="integer"
      label={t('leadTime')}
      suffix={t('days')}
    />
  );
}

const styles = StyleSheet.create({preview: {borderRadius: 12, padding: 12}});
