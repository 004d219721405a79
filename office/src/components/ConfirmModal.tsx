import {Text} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import * as z from 'zod';
import {FormModal} from './form/FormModal';

const emptySchema = z.object({});

interface ConfirmModalProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The modal closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmModal({message, confirmLabel, onConfirm, ...modalProps}: ConfirmModalProps) {
  const form = useSchemaForm(emptySchema, {});
  return (
    <FormModal {...modalProps} form={form} submitLabel={confirmLabel} onSubmit={() => onConfirm()}>
      <Text>{message}</Text>
    </FormModal>
  );
}
