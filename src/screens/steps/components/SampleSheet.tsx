import {getNextRoundNumber} from '@seamlane/contract/samples';
import {MAX_STEP_PHOTOS} from '@seamlane/contract/steps';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PhotoGridEditor} from '../../../components/files/PhotoGridEditor';
import {Field} from '../../../components/form/Field';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useAppSelector} from '../../../hooks/useStore';
import {useUploads} from '../../../hooks/useUploads';
import {useSubmitSampleMutation} from '../../../services/stepsApi';
import {useGetTechPackQuery} from '../../../services/techPackApi';
import {MeasurementFields} from './MeasurementFields';
import type {StepSheetProps} from './stepSheet';
import {useSampleForm} from './useSampleForm';

export function SampleSheet({threadId, timeline, onClose}: StepSheetProps) {
  const {t} = useTranslation(['steps', 'labels']);
  const [submitSample] = useSubmitSampleMutation();
  const {currentData} = useGetTechPackQuery({params: {threadId}});
  const targets = currentData?.techPack?.content.measurements ?? [];
  const unit = useAppSelector(state => state.settings.lengthUnit);
  const uploads = useUploads();
  const form = useSampleForm(unit);
  const {field: photosField} = useController({control: form.control, name: 'photos'});

  return (
    <FormSheet
      form={form}
      icon="tshirt-crew-outline"
      title={t('labels:step.sample')}
      subtitle={t('sampleSubtitle', {number: getNextRoundNumber(timeline.sampleRounds)})}
      submitLabel={t('markDone')}
      isSubmitDisabled={uploads.progress !== null}
      onSubmit={body => submitSample({params: {threadId}, body}).unwrap()}
      onClose={onClose}>
      <Field label={t('photos')}>
        <PhotoGridEditor
          photos={photosField.value}
          onChange={photosField.onChange}
          maxCount={MAX_STEP_PHOTOS}
          uploads={uploads}
        />
      </Field>
      <TextField
        control={form.control}
        name="courierNumber"
        label={t('courierNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {targets.length > 0 && <MeasurementFields form={form} targets={targets} unit={unit} />}
      <TextField control={form.control} name="note" kind="multiline" label={t('note')} />
    </FormSheet>
  );
}
