import type {SchemaForm} from '@seamlane/client';
import {useState} from 'react';
import {useFormState, type FieldValues} from 'react-hook-form';
import {DiscardSheet} from '../ConfirmSheet';
import {Sheet, type SheetProps} from '../Sheet';
import {SheetActions} from '../SheetActions';
import {FormError} from './Field';
import {UnsavedChangesGuard} from './UnsavedChangesGuard';

interface FormSheetProps<Values extends FieldValues, Output> extends Omit<SheetProps, 'footer'> {
  form: SchemaForm<Values, Output>;
  submitLabel: string;
  /** The sheet closes when this resolves. When it rejects, the form shows why and keeps its input. */
  onSubmit: (values: Output) => unknown;
  isSubmitDisabled?: boolean;
  /** `onSubmit` changes only local state, so it stays enabled offline. */
  worksOffline?: boolean;
}

export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  isSubmitDisabled,
  worksOffline,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps<Values, Output>) {
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = () => (isDirty ? setIsConfirmingDiscard(true) : onClose());
  const submitForm = form.createSubmitHandler(async values => {
    await onSubmit(values);
    onClose();
  });

  return (
    <Sheet
      {...sheetProps}
      onClose={requestClose}
      footer={
        <SheetActions
          label={submitLabel}
          isDestructive={sheetProps.tone === 'danger'}
          isLoading={isSubmitting}
          disabled={isSubmitDisabled}
          worksOffline={worksOffline}
          onPress={submitForm}
          onCancel={requestClose}>
          <FormError control={form.control} />
        </SheetActions>
      }>
      {children}
      <UnsavedChangesGuard hasChanges={isDirty && !isSubmitting} />
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}
