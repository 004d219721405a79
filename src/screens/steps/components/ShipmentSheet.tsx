import {useSchemaForm} from '@seamlane/client';
import {shipmentSchema} from '@seamlane/contract/steps';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useShipOrderMutation} from '../../../services/stepsApi';
import type {StepSheetProps} from './stepSheet';

export function ShipmentSheet({threadId, timeline: {quantity, unit}, onClose}: StepSheetProps) {
  const {t} = useTranslation(['steps', 'labels']);
  const [shipOrder] = useShipOrderMutation();
  const form = useSchemaForm(shipmentSchema, {carrier: '', trackingNumber: '', quantity});

  return (
    <FormSheet
      form={form}
      icon="truck-outline"
      title={t('labels:step.shipping')}
      submitLabel={t('markDone')}
      onSubmit={body => shipOrder({params: {threadId}, body}).unwrap()}
      onClose={onClose}>
      <TextField control={form.control} name="carrier" label={t('carrier')} />
      <TextField
        control={form.control}
        name="trackingNumber"
        label={t('trackingNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={form.control}
        name="quantity"
        kind="integer"
        label={t('quantityShipped')}
        suffix={t(`labels:unit.${unit}`)}
      />
    </FormSheet>
  );
}
