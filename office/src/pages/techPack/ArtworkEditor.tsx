import {SimpleGrid} from '@mantine/core';
import type {StoredFile} from '@seamlane/contract/files';
import {ARTWORK_SOURCES} from '@seamlane/contract/tech-packs';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField, TextField} from '../../components/form/fields';
import {Section} from '../../components/Page';
import {UploadButton} from '../../components/UploadButton';
import type {EditorForm} from './editorForm';
import {buildFileFields, FileListError, FileRow} from './fileList';

export function ArtworkEditor({form}: {form: EditorForm}) {
  const {t} = useTranslation(['techPack', 'labels']);
  const {control} = form;
  const {fields: entries, append, update, remove} = useFieldArray({control, name: 'artwork'});
  const sourceOptions = ARTWORK_SOURCES.map(value => ({
    value,
    label: t(`labels:artworkSource.${value}`),
  }));
  const appendArtwork = (files: StoredFile[]) =>
    append(
      files.map(file => ({
        ...buildFileFields(file),
        caption: '',
        source: file.hasPreview ? 'uploaded' : 'original',
      })),
    );

  return (
    <Section
      title={t('labels:techPackSection.artwork')}
      description={t('artworkHint')}
      actions={
        <UploadButton multiple kind="document" label={t('addArtwork')} onUpload={appendArtwork} />
      }>
      {entries.map((entry, index) => (
        <FileRow
          key={entry.id}
          file={entry.file}
          rowIndex={index}
          onRemove={remove}
          onReplace={file =>
            update(index, {...form.getValues(`artwork.${index}`), ...buildFileFields(file)})
          }>
          <SimpleGrid cols={{base: 1, sm: 2}} spacing="xs">
            <TextField
              control={control}
              name={`artwork.${index}.caption`}
              label={t('labels:techPackField.caption')}
              placeholder={entry.file.name}
            />
            <SelectField
              control={control}
              name={`artwork.${index}.source`}
              label={t('labels:techPackField.source')}
              options={sourceOptions}
            />
          </SimpleGrid>
        </FileRow>
      ))}
      <FileListError form={form} name="artwork" />
    </Section>
  );
}
