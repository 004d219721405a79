import type {SchemaForm} from '@seamlane/client';
import {useEffect, useEffectEvent, type PropsWithChildren, type Ref} from 'react';
import {useFormState, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {Button, ButtonRow} from '../../../components/Button';
import {FormError} from '../../../components/form/Field';
import {Column} from '../../../components/Layout';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {ActionBar, ScrollBody} from '../../../components/ScrollBody';
import {Text} from '../../../components/Text';
import {useIsOnline} from '../../../context/connectivityContext';
import {GUTTER} from '../../../utils/theme';
import type {ApplicationDraft} from '../useApplicationDraft';

export interface StepProps {
  draft: ApplicationDraft;
  onChange: (changes: Partial<ApplicationDraft>) => void;
  onSubmit: () => unknown;
  onPrevious?: () => void;
}

interface WizardStepProps<Values extends FieldValues, Output>
  extends PropsWithChildren, Pick<StepProps, 'onSubmit' | 'onPrevious'> {
  form: SchemaForm<Values, Output>;
  title: string;
  description: string;
  submitLabel: string;
  /** `onSubmit` calls the server, so it is disabled offline. */
  needsConnection?: boolean;
  scrollRef?: Ref<ScrollView>;
  onChange: (values: Values) => void;
}

/** One step's heading, fields and buttons. It reports every edit through `onChange`. */
export function WizardStep<Values extends FieldValues, Output>({
  form,
  title,
  description,
  submitLabel,
  needsConnection,
  scrollRef,
  onChange,
  onSubmit,
  onPrevious,
  children,
}: WizardStepProps<Values, Output>) {
  const {t} = useTranslation('application');
  const {control, subscribe} = form;
  const {isSubmitting} = useFormState({control});
  const isBlocked = !useIsOnline() && needsConnection;
  const reportValues = useEffectEvent(onChange);

  useEffect(
    () => subscribe({formState: {values: true}, callback: ({values}) => reportValues(values)}),
    [subscribe],
  );

  return (
    <>
      <ScrollBody ref={scrollRef}>
        <Column gap={4}>
          <Text role="heading" aria-level={2} variant="section">
            {title}
          </Text>
          <Text tone="muted">{description}</Text>
        </Column>
        <Column gap={GUTTER}>{children}</Column>
      </ScrollBody>
      <ActionBar>
        {isBlocked ? <OfflineNotice /> : <FormError control={control} />}
        <ButtonRow>
          {onPrevious && (
            <Button flex={1} variant="neutral" label={t('previousStep')} onPress={onPrevious} />
          )}
          <Button
            flex={2}
            label={submitLabel}
            isLoading={isSubmitting}
            disabled={isBlocked}
            onPress={form.createSubmitHandler(onSubmit)}
          />
        </ButtonRow>
      </ActionBar>
    </>
  );
}
