import {Center, Checkbox, Text} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import {formatVariantName, type StockVariant} from '@seamlane/contract/stock';
import {newChecksSchema, stockRequestRoutes} from '@seamlane/contract/stock-requests';
import {xor} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {TextareaField} from '../../components/form/fields';
import {FormModal} from '../../components/form/FormModal';
import {showToast} from '../../components/toasts';
import {VariantMatrix} from './VariantMatrix';

const noteFormSchema = newChecksSchema.pick({note: true});

interface CheckModalProps {
  itemIds: string[];
  /** The variants of a single item, which lets the user ask about only some of them. */
  variants?: StockVariant[];
  onSent?: () => void;
  onClose: () => void;
}

export function CheckModal({itemIds, variants = [], onSent, onClose}: CheckModalProps) {
  const {t} = useTranslation('stock');
  const form = useSchemaForm(noteFormSchema, {note: ''});
  const requestChecks = useRouteMutation(stockRequestRoutes.requestStockChecks);
  const [selectedVariantIds, setSelectedVariantIds] = useState<string[]>([]);
  const canChooseVariants = variants.length > 1;

  async function sendChecks({note}: {note: string}) {
    const variantIds = selectedVariantIds.length > 0 ? selectedVariantIds : undefined;
    await requestChecks.mutateAsync({
      body: {note, items: itemIds.map(itemId => ({itemId, variantIds}))},
    });
    showToast('success', t('requestSent'));
    onSent?.();
  }

  return (
    <FormModal
      form={form}
      size={canChooseVariants ? 'xl' : 'md'}
      title={t('askCheck')}
      submitLabel={t('send')}
      onSubmit={sendChecks}
      onClose={onClose}>
      <Text size="sm">
        {canChooseVariants ? t('checkVariantsHint') : t('checkItems', {count: itemIds.length})}
      </Text>
      {canChooseVariants && (
        <VariantMatrix
          variants={variants}
          renderCell={variant => (
            <Center>
              <Checkbox
                aria-label={formatVariantName(variant)}
                checked={selectedVariantIds.includes(variant.id)}
                onChange={() => setSelectedVariantIds(xor(selectedVariantIds, [variant.id]))}
              />
            </Center>
          )}
        />
      )}
      <TextareaField control={form.control} name="note" label={t('note')} minRows={2} />
    </FormModal>
  );
}
