import {LANGUAGES} from '@seamlane/contract';
import {MAX_DESCRIPTION_LENGTH} from '@seamlane/contract/profiles';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {TextField} from '../../../components/form/TextField';
import type {ProfileControl} from '../useProfileForm';

export function BusinessFields({control}: {control: ProfileControl}) {
  const {t} = useTranslation(['profile', 'labels']);
  const textLanguage = useWatch({control, name: 'language'});
  return (
    <>
      <TextField control={control} name="legalName" label={t('labels:profileField.legalName')} />
      <TextField control={control} name="city" label={t('labels:profileField.city')} />
      <ChoiceField
        control={control}
        name="language"
        label={t('textLanguage')}
        options={LANGUAGES.map(value => ({value, label: t(`labels:language.${value}`)}))}
      />
      <TextField
        key={textLanguage}
        control={control}
        name={`description.${textLanguage}`}
        kind="multiline"
        style={styles.description}
        maxLength={MAX_DESCRIPTION_LENGTH}
        label={t(`description.${textLanguage}`)}
        hint={t('descriptionHint')}
      />
    </>
  );
}

const styles = StyleSheet.create({description: {minHeight: 144}});
