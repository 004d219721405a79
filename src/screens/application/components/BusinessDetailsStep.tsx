import {useLanguage, useSchemaForm} from '@seamlane/client';
import {applicationInputSchema, CONTACT_ROLES} from '@seamlane/contract/applications';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {SelectField} from '../../../components/form/SelectField';
import {TextField} from '../../../components/form/TextField';
import {QueryView} from '../../../components/QueryView';
import {SkeletonBlock} from '../../../components/Skeleton';
import {useListCountriesQuery} from '../../../services/accountsApi';
import {WizardStep, type StepProps} from './WizardStep';

const stepSchema = applicationInputSchema.pick({
  name: true,
  country: true,
  city: true,
  contactRole: true,
});

export function BusinessDetailsStep({draft, ...stepProps}: StepProps) {
  const {t} = useTranslation(['application', 'labels']);
  const countries = useListCountriesQuery({query: {language: useLanguage()}});
  const form = useSchemaForm(stepSchema, pick(draft, stepSchema.keyof().options));
  const {control} = form;

  return (
    <WizardStep
      {...stepProps}
      form={form}
      title={t('detailsTitle')}
      description={t('detailsDescription')}
      submitLabel={t('nextStep')}>
      <TextField
        control={control}
        name="name"
        label={t('legalName')}
        hint={t('legalNameHint')}
        autoCapitalize="words"
      />
      <QueryView query={countries} skeleton={<SkeletonBlock height={78} radius={12} />}>
        {({items}) => (
          <SelectField control={control} name="country" label={t('country')} options={items} />
        )}
      </QueryView>
      <TextField control={control} name="city" label={t('city')} autoCapitalize="words" />
      <ChoiceField
        control={control}
        name="contactRole"
        label={t('contactRole')}
        options={CONTACT_ROLES.map(value => ({value, label: t(`labels:contactRole.${value}`)}))}
      />
    </WizardStep>
  );
}
