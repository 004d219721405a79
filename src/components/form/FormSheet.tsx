import type {SchemaForm} from '@seamlane/client';
import {useState} from 'react';
import {useFormState, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../context/connectivityContext';
import {Button} from '../Button';
import {DiscardSheet} from '../ConfirmSheet';
import {Row} from '../Layout';
import {OfflineNotice} from '../OfflineNotice';
import {Sheet, type SheetProps} from '../Sheet';
import {FormError} from './Field';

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
  const {t} = useTranslation();
  const isBlocked = !useIsOnline() && !worksOffline;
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
        <>
          {isBlocked ? <OfflineNotice /> : <FormError control={form.control} />}
          <Row gap={12}>
            <Button flex={1} variant="neutral" label={t('cancel')} onPress={requestClose} />
            <Button
              flex={2}
              variant={sheetProps.tone === 'danger' ? 'danger' : 'primary'}
              label={submitLabel}
              isLoading={isSubmitting}
              disabled={isBlocked || isSubmitDisabled}
              onPress={submitForm}
            />
          </Row>
        </>
      }>
      {children}
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}
