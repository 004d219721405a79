import {Alert, Input, Text} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import {addIssue, allowBlank, quantitySchema} from '@seamlane/contract';
import {orderRoutes} from '@seamlane/contract/orders';
import {
  formatVariantName,
  getAvailableQty,
  getVariantKey,
  indexVariants,
  type StockItem,
} from '@seamlane/contract/stock';
import {
  isRequestLive,
  MAX_REQUEST_LINES,
  newHoldSchema,
  stockRequestRoutes,
  type NewHold,
} from '@seamlane/contract/stock-requests';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {callRoute} from '../../api/callRoute';
import {useRouteMutation, useRouteQuery} from '../../api/hooks';
import {TextareaField, TextField} from '../../components/form/fields';
import {FormModal} from '../../components/form/FormModal';
import {showToast, useShowFailure} from '../../components/toasts';
import {ConfirmedOrderPicker} from './ConfirmedOrderPicker';
import {VariantMatrix} from './VariantMatrix';

/** `quantities` is keyed by variant id. A blank or 0 leaves the variant out of the hold. */
const holdFormSchema = newHoldSchema
  .omit({lines: true})
  .extend({quantities: z.record(z.string(), allowBlank(quantitySchema))})
  .transform(({quantities, ...hold}, context): NewHold => {
    const lines = Object.entries(quantities).flatMap(([variantId, qty]) =>
      qty ? {variantId, qty} : [],
    );
    const path = ['quantities', 'root'];
    if (lines.length > MAX_REQUEST_LINES) {
      return addIssue(context, {
        code: 'too_many_items',
        values: {maximum: MAX_REQUEST_LINES},
        path,
      });
    }
    return lines.length > 0 ? {...hold, lines} : addIssue(context, {code: 'required', path});
  });

/** Shipping deducts every hold of an order, so a repeated one would deduct twice. */
function RepeatedHoldWarning({itemId, orderId}: {itemId: string; orderId: string}) {
  const {t} = useTranslation('stock');
  const {data} = useRouteQuery(stockRequestRoutes.listOfficeStockRequests, {
    query: {itemId, orderId},
  });
  return (
    data?.items.some(isRequestLive) && (
      <Alert color="warning" p="sm">
        {t('repeatedHold')}
      </Alert>
    )
  );
}

export function HoldModal({item, onClose}: {item: StockItem; onClose: () => void}) {
  const {t} = useTranslation('stock');
  const showFailure = useShowFailure();
  const requestHold = useRouteMutation(stockRequestRoutes.requestStockHold);
  const form = useSchemaForm(holdFormSchema, {
    orderId: '',
    note: '',
    quantities: Object.fromEntries(item.variants.map(variant => [variant.id, ''])),
  });
  const {errors} = useFormState({control: form.control});
  const selectedOrderId = useWatch({control: form.control, name: 'orderId'});

  /** Copies the order's size × colour breakdown into the boxes that the user has not touched. */
  async function selectOrder(orderId: string) {
    form.setValue('orderId', orderId, {shouldDirty: true});
    form.clearErrors();
    const {breakdown} = await callRoute(orderRoutes.getOfficeOrder, {params: {orderId}});
    const orderedByKey = indexVariants(breakdown);
    for (const variant of item.variants) {
      const name = `quantities.${variant.id}` as const;
      const {isTouched, isDirty} = form.getFieldState(name);
      if (!isTouched && !isDirty) {
        form.setValue(name, String(orderedByKey.get(getVariantKey(variant))?.qty ?? ''));
      }
    }
  }

  async function sendHold(body: NewHold) {
    await requestHold.mutateAsync({params: {itemId: item.id}, body});
    showToast('success', t('requestSent'));
  }

  return (
    <FormModal
      form={form}
      size="xl"
      title={t('askHold')}
      submitLabel={t('send')}
      onSubmit={sendHold}
      onClose={onClose}>
      <ConfirmedOrderPicker
        businessId={item.businessId}
        error={errors.orderId?.message}
        onSelect={orderId => selectOrder(orderId).catch(showFailure)}
      />
      {selectedOrderId !== '' && <RepeatedHoldWarning itemId={item.id} orderId={selectedOrderId} />}
      <div>
        <Text size="sm" fw={500}>
          {t('holdQuantities')}
        </Text>
        <VariantMatrix
          variants={item.variants}
          renderCell={variant => (
            <TextField
              control={form.control}
              name={`quantities.${variant.id}`}
              inputMode="numeric"
              aria-label={formatVariantName(variant) || t('quantity')}
              description={t('ofAvailable', {qty: getAvailableQty(variant)})}
              inputWrapperOrder={['input', 'description', 'error']}
              styles={{input: {textAlign: 'center'}}}
            />
          )}
        />
        {errors.quantities?.root && (
          <Input.Error role="alert">{errors.quantities.root.message}</Input.Error>
        )}
      </div>
      <TextareaField control={form.control} name="note" label={t('note')} minRows={2} />
    </FormModal>
  );
}
