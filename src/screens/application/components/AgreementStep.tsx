import {useLanguage, useSchemaForm} from '@seamlane/client';
import {
  applicationInputSchema,
  splitAgreement,
  type Agreement,
} from '@seamlane/contract/applications';
import {useEffect, useRef} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {Card} from '../../../components/Card';
import {Checkbox} from '../../../components/form/Checkbox';
import {Field} from '../../../components/form/Field';
import {TextField} from '../../../components/form/TextField';
import {Column} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {WizardStep, type StepProps} from './WizardStep';

const stepSchema = applicationInputSchema.pick({isAgreementAccepted: true, signerName: true});

function AgreementCard({agreement}: {agreement: Agreement}) {
  const {t} = useTranslation('application');
  const language = useLanguage();
  return (
    <Card>
      <Text variant="label" tone="muted">
        {t('agreementVersion', {version: agreement.version})}
      </Text>
      {splitAgreement(agreement.text[language]).map(({heading, body}, index) => (
        <Column key={index} gap={2}>
          {heading !== null && <Text variant="strong">{heading}</Text>}
          <Text selectable tone="neutral">
            {body}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

export function AgreementStep({
  agreement,
  draft,
  onChange,
  ...stepProps
}: StepProps & {agreement: Agreement}) {
  const {t} = useTranslation('application');
  const scrollRef = useRef<ScrollView>(null);
  const form = useSchemaForm(stepSchema, {
    isAgreementAccepted: false,
    signerName: draft.signerName,
  });
  const {field, fieldState} = useController({control: form.control, name: 'isAgreementAccepted'});
  const {setValue} = form;
  const {submitCount} = form.formState;

  // An acceptance applies only to the version that was on screen.
  useEffect(() => setValue('isAgreementAccepted', false), [agreement.version, setValue]);

  // The fields follow a long text, so their errors would otherwise be off screen.
  useEffect(() => {
    if (submitCount > 0) {
      scrollRef.current?.scrollToEnd();
    }
  }, [submitCount]);

  return (
    <WizardStep
      {...stepProps}
      needsConnection
      form={form}
      scrollRef={scrollRef}
      title={t('agreementTitle')}
      description={t('agreementDescription')}
      submitLabel={t('submit')}
      onChange={({signerName}) => onChange({signerName})}>
      <AgreementCard agreement={agreement} />
      <Field error={fieldState.error?.message}>
        <Checkbox
          label={t('acceptAgreement', {businessName: draft.name.trim()})}
          isChecked={field.value}
          onChange={field.onChange}
        />
      </Field>
      <TextField
        control={form.control}
        name="signerName"
        label={t('signature')}
        hint={t('signatureHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
    </WizardStep>
  );
}
