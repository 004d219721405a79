import {Alert, Input} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import {offerRequestSchema, offerRoutes} from '@seamlane/contract/offers';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {SelectField} from '../../components/form/fields';
import {FormModal} from '../../components/form/FormModal';
import type {OrderModalProps} from './actionModals';
import {SupplierChooser} from './SupplierChooser';

const HOUR_CHOICES = [1, 2, 4, 8, 12, 24];
const DAY_CHOICES = [2, 3, 5, 7, 14];
const DEFAULT_RESPONSE_HOURS = 24;

export function OfferModal({order, onClose}: OrderModalProps) {
  const {t} = useTranslation('orders');
  const {orderId, exclusiveSupplier} = order;
  const {mutateAsync} = useRouteMutation(offerRoutes.offerOrder);
  const form = useSchemaForm(offerRequestSchema, {
    businessIds: exclusiveSupplier ? [exclusiveSupplier.id] : [],
    responseHours: DEFAULT_RESPONSE_HOURS,
  });
  const {field, fieldState} = useController({control: form.control, name: 'businessIds'});
  const responseOptions = [
    ...HOUR_CHOICES.map(count => ({value: count, label: t('hours', {count})})),
    ...DAY_CHOICES.map(count => ({value: count * 24, label: t('days', {count})})),
  ];

  return (
    <FormModal
      form={form}
      size="lg"
      title={t('offerToSuppliers')}
      submitLabel={t('sendOffer')}
      onSubmit={body => mutateAsync({params: {orderId}, body})}
      onClose={onClose}>
      {/* Above the list, so that the keyboard reaches it without passing every supplier. */}
      <SelectField
        control={form.control}
        name="responseHours"
        label={t('responseHours')}
        description={t('responseHint')}
        options={responseOptions}
      />
      {exclusiveSupplier ? (
        <Alert>{t('exclusiveHint', {name: exclusiveSupplier.name})}</Alert>
      ) : (
        <SupplierChooser order={order} selectedIds={field.value} onChange={field.onChange} />
      )}
      {fieldState.error && <Input.Error role="alert">{fieldState.error.message}</Input.Error>}
    </FormModal>
  );
}
