import {CATEGORIES, UNITS} from '@seamlane/contract';
import {MAX_ITEM_PHOTOS, type NewItem} from '@seamlane/contract/stock';
import {useEffect, useEffectEvent, useState} from 'react';
import {Controller, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {PhotoGridEditor} from '../../../components/files/PhotoGridEditor';
import {Field, FormError} from '../../../components/form/Field';
import {SelectField} from '../../../components/form/SelectField';
import {TextField} from '../../../components/form/TextField';
import {UnsavedChangesGuard} from '../../../components/form/UnsavedChangesGuard';
import {Column, Row} from '../../../components/Layout';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {ActionBar, ScrollBody} from '../../../components/ScrollBody';
import {showToast} from '../../../components/Toast';
import {useIsOnline} from '../../../context/connectivityContext';
import {useUploads} from '../../../hooks/useUploads';
import {GridSection} from './GridSection';
import type {ItemForm} from './itemForm';
import {PriceSection} from './PriceSection';

interface ItemEditorProps {
  form: ItemForm;
  /** When this rejects, the form shows why and keeps its input. */
  onSave: (item: NewItem) => Promise<unknown>;
  onSaved: () => void;
}

function SaveBar({form, onSave, onSaved, isUploading}: ItemEditorProps & {isUploading: boolean}) {
  const {t} = useTranslation(['stock', 'common']);
  const leaveEditor = useEffectEvent(onSaved);
  const isOnline = useIsOnline();
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  const [isSaved, setIsSaved] = useState(false);

  // Leaves in an effect, after the render that switches the guard off.
  useEffect(() => {
    if (isSaved) {
      leaveEditor();
    }
  }, [isSaved]);

  const saveItem = form.createSubmitHandler(async item => {
    await onSave(item);
    showToast('success', t('itemSaved'));
    setIsSaved(true);
  });

  return (
    <ActionBar>
      {isOnline ? <FormError control={form.control} /> : <OfflineNotice />}
      <Button
        label={t('common:save')}
        isLoading={isSubmitting}
        disabled={!isOnline || isUploading}
        onPress={saveItem}
      />
      <UnsavedChangesGuard hasChanges={isDirty && !isSaved} />
    </ActionBar>
  );
}

export function ItemEditor({form, onSave, onSaved}: ItemEditorProps) {
  const {t} = useTranslation(['stock', 'labels']);
  const uploads = useUploads();
  const {control} = form;

  return (
    <>
      <ScrollBody>
        <TextField
          control={control}
          name="styleNumber"
          label={t('styleNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField control={control} name="name" label={t('name')} />
        <Row align="flex-start">
          <Column flex={2}>
            <SelectField
              control={control}
              name="category"
              label={t('category')}
              options={CATEGORIES.map(value => ({value, label: t(`labels:category.${value}`)}))}
            />
          </Column>
          <Column flex={1}>
            <SelectField
              control={control}
              name="unit"
              label={t('unit')}
              options={UNITS.map(value => ({value, label: t(`labels:unit.${value}`)}))}
            />
          </Column>
        </Row>
        <Controller
          control={control}
          name="photos"
          render={({field}) => (
            <Field label={t('photos')}>
              <PhotoGridEditor
                photos={field.value}
                onChange={field.onChange}
                maxCount={MAX_ITEM_PHOTOS}
                uploads={uploads}
              />
            </Field>
          )}
        />
        <GridSection form={form} />
        <PriceSection form={form} />
      </ScrollBody>
      <SaveBar
        form={form}
        onSave={onSave}
        onSaved={onSaved}
        isUploading={uploads.progress !== null}
      />
    </>
  );
}
