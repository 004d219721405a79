import {CATEGORIES, QUALITY_LEVELS, SERVICES} from '@seamlane/contract';
import {MAX_CERTIFICATES, MAX_PROFILE_PHOTOS, MAX_SITES} from '@seamlane/contract/profiles';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PhotoGridEditor} from '../../../components/files/PhotoGridEditor';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {Pill} from '../../../components/Pill';
import {SectionTitle} from '../../../components/SectionTitle';
import type {Uploads} from '../../../hooks/useUploads';
import type {ProfileControl} from '../useProfileForm';
import {BusinessFields} from './BusinessFields';
import {CertificateSheet} from './CertificateSheet';
import {EntryListEditor} from './EntryListEditor';
import {CertificateRow, SiteRow} from './rows';
import {SiteSheet} from './SiteSheet';
import {WorkModeFields} from './WorkModeFields';

export function ProfileFormFields({control, uploads}: {control: ProfileControl; uploads: Uploads}) {
  const {t} = useTranslation(['labels', 'profile']);
  const photos = useController({control, name: 'photos'}).field;
  const certificates = useController({control, name: 'certificates'}).field;
  const sites = useController({control, name: 'sites'}).field;

  return (
    <>
      <SectionTitle title={t('profile:business')} />
      <BusinessFields control={control} />

      <SectionTitle
        title={t('profileField.photos')}
        trailing={
          <Pill
            label={t('profile:photoCount', {
              photoCount: photos.value.length,
              maxCount: MAX_PROFILE_PHOTOS,
            })}
          />
        }
      />
      <PhotoGridEditor
        photos={photos.value}
        onChange={photos.onChange}
        maxCount={MAX_PROFILE_PHOTOS}
        uploads={uploads}
      />

      <SectionTitle title={t('profileField.categories')} />
      <ChoiceField
        isMultiple
        control={control}
        name="categories"
        label={t('profile:categoriesLabel')}
        options={CATEGORIES.map(value => ({value, label: t(`category.${value}`)}))}
      />
      <ChoiceField
        control={control}
        name="qualityLevel"
        label={t('profileField.qualityLevel')}
        options={QUALITY_LEVELS.map(value => ({value, label: t(`qualityLevel.${value}`)}))}
      />

      <SectionTitle title={t('profileField.workModes')} />
      <WorkModeFields control={control} />

      <SectionTitle title={t('profileField.services')} />
      <ChoiceField
        isMultiple
        control={control}
        name="services"
        label={t('profile:servicesLabel')}
        options={SERVICES.map(value => ({value, label: t(`service.${value}`)}))}
      />

      <SectionTitle title={t('profileField.certificates')} />
      <EntryListEditor
        entries={certificates.value.map(certificate => ({expiresOn: null, ...certificate}))}
        onChange={certificates.onChange}
        maxCount={MAX_CERTIFICATES}
        addLabel={t('profile:addCertificate')}
        EntryRow={CertificateRow}
        EntrySheet={CertificateSheet}
      />

      <SectionTitle title={t('profileField.sites')} />
      <EntryListEditor
        entries={sites.value}
        onChange={sites.onChange}
        maxCount={MAX_SITES}
        addLabel={t('profile:addSite')}
        EntryRow={SiteRow}
        EntrySheet={SiteSheet}
      />
    </>
  );
}
