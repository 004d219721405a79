import {useSchemaForm} from '@seamlane/client';
import {offerMessageSchema, offerRoutes, reasonRequestSchema} from '@seamlane/contract/offers';
import {dueDateRequestSchema, orderRoutes, type OfficeOrder} from '@seamlane/contract/orders';
import {staffRoutes} from '@seamlane/contract/staff';
import {unionBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import {useRouteMutation, useRouteQuery} from '../../api/hooks';
import {ConfirmModal} from '../../components/ConfirmModal';
import {SelectField, TextareaField, TextField} from '../../components/form/fields';
import {FormModal} from '../../components/form/FormModal';
import {ReasonModal} from '../../components/form/ReasonModal';

export interface OrderModalProps {
  order: OfficeOrder;
  onClose: () => void;
}

const TERMINATION_ROUTES = {cancel: orderRoutes.cancelOrder, release: offerRoutes.releaseWinner};

function TerminationModal({
  action,
  order: {orderId},
  onClose,
}: OrderModalProps & {action: keyof typeof TERMINATION_ROUTES}) {
  const {t} = useTranslation('orders');
  const {mutateAsync} = useRouteMutation(TERMINATION_ROUTES[action]);
  return (
    <ReasonModal
      isDestructive
      schema={reasonRequestSchema}
      title={t(action)}
      hint={t(`${action}Hint`)}
      cancelLabel={action === 'cancel' ? t('keepOrder') : undefined}
      submitLabel={t(action)}
      onSubmit={body => mutateAsync({params: {orderId}, body})}
      onClose={onClose}
    />
  );
}

export const CancelModal = (props: OrderModalProps) => (
  <TerminationModal action="cancel" {...props} />
);
export const ReleaseModal = (props: OrderModalProps) => (
  <TerminationModal action="release" {...props} />
);

interface DueDateModalProps {
  action: 'moveDueDate' | 'repeat';
  dueDate: string;
  onSubmit: (body: {dueDate: string}) => Promise<unknown>;
  onClose: () => void;
}

function DueDateModal({action, dueDate, ...modalProps}: DueDateModalProps) {
  const {t} = useTranslation('orders');
  const form = useSchemaForm(dueDateRequestSchema, {dueDate});
  return (
    <FormModal form={form} title={t(action)} submitLabel={t(action)} {...modalProps}>
      <TextField
        data-autofocus
        control={form.control}
        name="dueDate"
        type="date"
        label={t('dueDate')}
        description={t(`${action}Hint`)}
      />
    </FormModal>
  );
}

export function MoveDueDateModal({order: {orderId, dueDate}, onClose}: OrderModalProps) {
  const {mutateAsync} = useRouteMutation(orderRoutes.moveDueDate);
  return (
    <DueDateModal
      action="moveDueDate"
      dueDate={dueDate}
      onSubmit={body => mutateAsync({params: {orderId}, body})}
      onClose={onClose}
    />
  );
}

export function RepeatModal({order: {orderId}, onClose}: OrderModalProps) {
  const navigate = useNavigate();
  const {mutateAsync} = useRouteMutation(orderRoutes.repeatOrder);

  async function repeatOrder(body: {dueDate: string}) {
    const draft = await mutateAsync({params: {orderId}, body});
    await navigate(`/orders/${draft.orderId}`);
  }

  return <DueDateModal action="repeat" dueDate="" onSubmit={repeatOrder} onClose={onClose} />;
}

export function ClarifyModal({order: {orderId}, onClose}: OrderModalProps) {
  const {t} = useTranslation('orders');
  const form = useSchemaForm(offerMessageSchema, {text: ''});
  const {mutateAsync} = useRouteMutation(offerRoutes.sendClarification);
  return (
    <FormModal
      form={form}
      title={t('clarify')}
      submitLabel={t('send')}
      onSubmit={body => mutateAsync({params: {orderId}, body})}
      onClose={onClose}>
      <TextareaField
        data-autofocus
        control={form.control}
        name="text"
        label={t('clarification')}
        description={t('clarifyHint')}
      />
    </FormModal>
  );
}

export function ChangeOwnerModal({order: {orderId, staffOwner}, onClose}: OrderModalProps) {
  const {t} = useTranslation(['orders', 'common', 'labels']);
  const form = useSchemaForm(orderRoutes.setStaffOwner.body, {staffOwnerId: staffOwner.id});
  const staff = useRouteQuery(staffRoutes.listStaff, {}).data?.items ?? [];
  const {mutateAsync} = useRouteMutation(orderRoutes.setStaffOwner);
  const options = unionBy([staffOwner], staff, user => user.id).map(({id, name}) => ({
    value: id,
    label: name || t('labels:role.former_member'),
  }));
  return (
    <FormModal
      form={form}
      title={t('changeOwner')}
      submitLabel={t('common:save')}
      onSubmit={body => mutateAsync({params: {orderId}, body})}
      onClose={onClose}>
      <SelectField
        data-autofocus
        control={form.control}
        name="staffOwnerId"
        label={t('staffOwner')}
        options={options}
      />
    </FormModal>
  );
}

export function CloseModal({order: {orderId}, onClose}: OrderModalProps) {
  const {t} = useTranslation('orders');
  const {mutateAsync} = useRouteMutation(orderRoutes.closeOrder);
  return (
    <ConfirmModal
      title={t('close')}
      message={t('closeHint')}
      confirmLabel={t('close')}
      onConfirm={() => mutateAsync({params: {orderId}})}
      onClose={onClose}
    />
  );
}
