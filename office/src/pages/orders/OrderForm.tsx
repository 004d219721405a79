import {Button, Group, SimpleGrid, Stack, ThemeIcon} from '@mantine/core';
import {useSchemaForm, type SchemaForm} from '@seamlane/client';
import {quantitySchema} from '@seamlane/contract';
import {updateOrderSchema, type OrderFields} from '@seamlane/contract/orders';
import {selectPriceTier, type PriceTier} from '@seamlane/contract/stock';
import {IconPhoto} from '@tabler/icons-react';
import {useEffect, useState} from 'react';
import {useController, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import type * as z from 'zod';
import {SelectField, TextareaField, TextField} from '../../components/form/fields';
import {Form, FormError} from '../../components/form/Form';
import {UnsavedChangesGuard} from '../../components/form/UnsavedChangesGuard';
import {Section} from '../../components/Page';
import {StoredImage} from '../../components/StoredImage';
import {UploadButton} from '../../components/UploadButton';
import {BreakdownEditor} from './BreakdownEditor';
import {useOrderOptions} from './useOrderOptions';

export type OrderFormValues = z.input<typeof updateOrderSchema>;

export interface OrderFieldsProps {
  form: SchemaForm<OrderFormValues, OrderFields>;
}

const PICTURE_SIZE = 132;

function PictureField({form}: OrderFieldsProps) {
  const {t} = useTranslation(['orders', 'common']);
  const {field} = useController({control: form.control, name: 'pictureFileId'});
  return (
    <Stack gap="xs" w={PICTURE_SIZE}>
      {field.value ? (
        <>
          <StoredImage fileId={field.value} alt={t('picture')} w={PICTURE_SIZE} h={PICTURE_SIZE} />
          <Button variant="default" size="xs" onClick={() => field.onChange(null)}>
            {t('common:remove')}
          </Button>
        </>
      ) : (
        <>
          <ThemeIcon variant="light" color="neutral" size={PICTURE_SIZE}>
            <IconPhoto aria-hidden size={40} stroke={1.3} />
          </ThemeIcon>
          <UploadButton
            size="xs"
            kind="photo"
            label={t('addPicture')}
            onUpload={([file]) => field.onChange(file.id)}
          />
        </>
      )}
    </Stack>
  );
}

function ProductFields({form}: OrderFieldsProps) {
  const {t} = useTranslation('orders');
  const {control} = form;
  const options = useOrderOptions();
  return (
    <Section title={t('product')}>
      <Group align="flex-start" gap="lg">
        <PictureField form={form} />
        <Stack flex="1 1 300px">
          <TextField control={control} name="title" label={t('title')} autoFocus />
          <SimpleGrid cols={{base: 1, sm: 3}}>
            <SelectField control={control} name="kind" label={t('kind')} options={options.kind} />
            <SelectField
              control={control}
              name="category"
              label={t('category')}
              options={options.category}
            />
            <SelectField
              control={control}
              name="workMode"
              label={t('workMode')}
              options={options.workMode}
            />
          </SimpleGrid>
          <TextareaField
            control={control}
            name="brief"
            label={t('brief')}
            placeholder={t('briefPlaceholder')}
          />
        </Stack>
      </Group>
    </Section>
  );
}

function TermsFields({
  form: {control, setValue},
  priceTiers = [],
}: OrderFieldsProps & {priceTiers?: PriceTier[]}) {
  const {t} = useTranslation('orders');
  const options = useOrderOptions();
  const [breakdown = [], quantity] = useWatch({control, name: ['breakdown', 'quantity']});
  const [isPriceTyped, setIsPriceTyped] = useState(false);
  const tierPrice = selectPriceTier(
    priceTiers,
    quantitySchema.safeParse(quantity).data ?? 0,
  )?.unitPrice;

  useEffect(() => {
    if (tierPrice && !isPriceTyped) {
      setValue('targetPrice', tierPrice);
    }
  }, [tierPrice, isPriceTyped, setValue]);

  return (
    <Section title={t('terms')}>
      <SimpleGrid cols={{base: 2, sm: 3, lg: 6}}>
        <TextField
          control={control}
          name="quantity"
          label={t('quantity')}
          inputMode="numeric"
          readOnly={breakdown.length > 0}
        />
        <SelectField control={control} name="unit" label={t('unit')} options={options.unit} />
        <TextField control={control} name="dueDate" label={t('dueDate')} type="date" />
        <TextField
          control={control}
          name="targetPrice"
          label={t('targetPrice')}
          inputMode="decimal"
          onInput={() => setIsPriceTyped(true)}
        />
        <SelectField
          control={control}
          name="currency"
          label={t('currency')}
          options={options.currency}
        />
        <SelectField
          control={control}
          name="priceBasis"
          label={t('priceBasis')}
          options={options.priceBasis}
        />
      </SimpleGrid>
    </Section>
  );
}

interface OrderFormProps {
  defaultValues: OrderFormValues;
  /** A stock item's tiers. The price follows the quantity's tier until the user types one. */
  priceTiers?: PriceTier[];
  submitLabel: string;
  cancelPath: string;
  onSubmit: (fields: OrderFields) => Promise<unknown>;
}

export function OrderForm({
  defaultValues,
  priceTiers,
  submitLabel,
  cancelPath,
  onSubmit,
}: OrderFormProps) {
  const {t} = useTranslation();
  const form = useSchemaForm(updateOrderSchema, defaultValues);
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  return (
    <Form form={form} onSubmit={onSubmit}>
      <Stack>
        <ProductFields form={form} />
        <TermsFields form={form} priceTiers={priceTiers} />
        <BreakdownEditor form={form} />
        <FormError control={form.control} />
        <Group justify="flex-end">
          <Button component={Link} to={cancelPath} variant="default">
            {t('cancel')}
          </Button>
          <Button type="submit" loading={isSubmitting}>
            {submitLabel}
          </Button>
        </Group>
      </Stack>
      <UnsavedChangesGuard hasChanges={isDirty} />
    </Form>
  );
}
