import {useSchemaForm} from '@seamlane/client';
import {recountSchema, type StockVariant, type VariantCount} from '@seamlane/contract/stock';
import {useState} from 'react';
import {FormSheet} from '../../../components/form/FormSheet';
import {QuantityFields} from './QuantityFields';

interface CountSheetProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  variants: StockVariant[];
  /** Receives only the edited quantities, so that an untouched box never undoes a newer count. */
  onSubmit: (editedCounts: VariantCount[]) => unknown;
  onClose: () => void;
}

/** Takes a new count of `variants`, prefilled with what is on record. */
export function CountSheet({variants, onSubmit, ...sheetProps}: CountSheetProps) {
  const [shownVariants] = useState(variants);
  const form = useSchemaForm(recountSchema, {
    counts: shownVariants.map(({id, qty}) => ({variantId: id, qty: String(qty)})),
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      icon="clipboard-edit-outline"
      onSubmit={({counts}) =>
        onSubmit(counts.filter((count, index) => count.qty !== shownVariants[index]?.qty))
      }>
      <QuantityFields
        control={form.control}
        cells={shownVariants.map((variant, index) => ({
          ...variant,
          name: `counts.${index}.qty` as const,
        }))}
      />
    </FormSheet>
  );
}
