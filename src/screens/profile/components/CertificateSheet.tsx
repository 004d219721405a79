import {useLanguage, useSchemaForm} from '@seamlane/client';
import {formatByteCount, formatCalendarDate} from '@seamlane/contract';
import type {StoredFile} from '@seamlane/contract/files';
import {
  certificateSchema,
  DOCUMENT_EXTENSIONS,
  type Certificate,
} from '@seamlane/contract/profiles';
import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {LocalFile} from '../../../../models/services';
import {PickerSheet} from '../../../components/files/PickerSheet';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {DateField} from '../../../components/form/DateField';
import {Field} from '../../../components/form/Field';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {ProgressBar} from '../../../components/ProgressBar';
import {RowCard} from '../../../components/RowCard';
import {useUploads} from '../../../hooks/useUploads';
import {getDocumentUploadKind} from '../../../utils/getDocumentUploadKind';
import type {EntrySheetProps} from './EntryListEditor';

function AttachmentRow({file, onPress}: {file: StoredFile | undefined; onPress: () => void}) {
  const {t} = useTranslation('profile');
  if (!file) {
    return <RowCard icon="paperclip" title={t('attachFile')} onPress={onPress} />;
  }
  return (
    <RowCard
      icon="file-check-outline"
      tone="success"
      title={file.name}
      detail={t('replaceFile', {size: formatByteCount(file.byteCount)})}
      onPress={onPress}
    />
  );
}

interface CertificateSheetProps extends EntrySheetProps<Certificate> {
  /** The readings of an ambiguous printed date. The user must then choose a date. */
  possibleExpiryDates?: string[];
}

export function CertificateSheet({
  initialEntry,
  possibleExpiryDates = [],
  ...sheetProps
}: CertificateSheetProps) {
  const {t} = useTranslation(['profile', 'common']);
  const form = useSchemaForm(certificateSchema, {name: '', expiresOn: null, ...initialEntry});
  const attachment = useController({control: form.control, name: 'file'});
  const expiresOn = useWatch({control: form.control, name: 'expiresOn'});
  const isExpiryAmbiguous = possibleExpiryDates.length > 0;
  const language = useLanguage();
  const {progress, uploadFiles} = useUploads();
  const [isPicking, setIsPicking] = useState(false);

  async function attachFile([localFile]: LocalFile[]) {
    const [file] = localFile
      ? await uploadFiles([localFile], getDocumentUploadKind(localFile))
      : [];
    if (file) {
      attachment.field.onChange(file);
    }
  }

  return (
    <FormSheet
      {...sheetProps}
      worksOffline
      form={form}
      icon="certificate-outline"
      title={t('certificate')}
      submitLabel={t('common:done')}
      isSubmitDisabled={progress !== null || (isExpiryAmbiguous && !expiresOn)}>
      <TextField
        control={form.control}
        name="name"
        label={t('certificateName')}
        hint={t('certificateNameHint')}
        autoCorrect={false}
      />
      <Field label={t('certificateFile')} error={attachment.fieldState.error?.message}>
        <AttachmentRow file={attachment.field.value} onPress={() => setIsPicking(true)} />
        {progress !== null && <ProgressBar fraction={progress} label={t('common:uploading')} />}
      </Field>
      {isExpiryAmbiguous ? (
        <ChoiceField
          control={form.control}
          name="expiresOn"
          label={t('expiryDate')}
          hint={t('ambiguousExpiryHint')}
          options={possibleExpiryDates.map(value => ({
            value,
            label: formatCalendarDate(value, language),
          }))}
        />
      ) : (
        <DateField
          isOptional
          control={form.control}
          name="expiresOn"
          label={t('expiryDate')}
          hint={t('expiryDateHint')}
        />
      )}
      {isPicking && (
        <PickerSheet
          title={t('attachFile')}
          maxCount={1}
          extensions={DOCUMENT_EXTENSIONS}
          onPick={attachFile}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FormSheet>
  );
}
