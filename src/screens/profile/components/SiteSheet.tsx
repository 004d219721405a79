import {useSchemaForm} from '@seamlane/client';
import {siteSchema, type Site} from '@seamlane/contract/profiles';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import type {EntrySheetProps} from './EntryListEditor';

export function SiteSheet({initialEntry, ...sheetProps}: EntrySheetProps<Site>) {
  const {t} = useTranslation(['profile', 'common']);
  const form = useSchemaForm(siteSchema, {name: '', city: '', ...initialEntry});
  return (
    <FormSheet
      {...sheetProps}
      worksOffline
      form={form}
      icon="map-marker-outline"
      title={t('site')}
      submitLabel={t('common:done')}>
      <TextField
        control={form.control}
        name="name"
        label={t('siteName')}
        hint={t('siteNameHint')}
      />
      <TextField control={form.control} name="city" label={t('siteCity')} />
    </FormSheet>
  );
}
