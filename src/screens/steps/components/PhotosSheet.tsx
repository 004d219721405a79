import {useSchemaForm} from '@seamlane/client';
import {storedFileSchema} from '@seamlane/contract/files';
import {MAX_STEP_PHOTOS} from '@seamlane/contract/steps';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {PhotoGridEditor} from '../../../components/files/PhotoGridEditor';
import {FormSheet} from '../../../components/form/FormSheet';
import {showToast} from '../../../components/Toast';
import {useUploads} from '../../../hooks/useUploads';
import {useAddStepPhotosMutation} from '../../../services/stepsApi';
import type {StepSheetProps} from './stepSheet';

const formSchema = z
  .object({photos: z.array(storedFileSchema)})
  .transform(({photos}) => ({photoIds: photos.map(photo => photo.id)}));

export function PhotosSheet({threadId, step, onClose}: StepSheetProps) {
  const {t} = useTranslation(['steps', 'labels']);
  const [addStepPhotos] = useAddStepPhotosMutation();
  const uploads = useUploads();
  const form = useSchemaForm(formSchema, {photos: []});
  const {field} = useController({control: form.control, name: 'photos'});

  async function sharePhotos(body: {photoIds: string[]}) {
    await addStepPhotos({params: {threadId, stepKind: step.kind}, body}).unwrap();
    showToast('success', t('photosShared'));
  }

  return (
    <FormSheet
      form={form}
      icon="camera-plus-outline"
      title={t('photos')}
      subtitle={t(`labels:step.${step.kind}`)}
      submitLabel={t('sharePhotos')}
      isSubmitDisabled={field.value.length === 0 || uploads.progress !== null}
      onSubmit={sharePhotos}
      onClose={onClose}>
      <PhotoGridEditor
        photos={field.value}
        onChange={field.onChange}
        maxCount={MAX_STEP_PHOTOS}
        uploads={uploads}
      />
    </FormSheet>
  );
}
