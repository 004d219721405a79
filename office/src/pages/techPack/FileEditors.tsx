import {Alert, Center, Group, SimpleGrid, Stack} from '@mantine/core';
import type {StoredFile} from '@seamlane/contract/files';
import {ARTWORK_SOURCES, getFileTypeLabel, LOGO_METHODS} from '@seamlane/contract/tech-packs';
import type {PropsWithChildren} from 'react';
import {useFieldArray, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FilePreview} from '../../components/FilePreview';
import {SelectField, TextField} from '../../components/form/fields';
import {Section} from '../../components/Page';
import {UploadButton} from '../../components/UploadButton';
import type {EditorForm} from './editorForm';
import {RemoveRowButton} from './RemoveRowButton';

const PREVIEW_SIZE = 88;

interface FileRowProps extends PropsWithChildren {
  file: StoredFile;
  rowIndex: number;
  onReplace: (file: StoredFile) => void;
  onRemove: (rowIndex: number) => void;
}

function FileRow({file, rowIndex, onReplace, onRemove, children}: FileRowProps) {
  const {t} = useTranslation('techPack');
  return (
    <Group
      align="flex-start"
      wrap="nowrap"
      pt="md"
      style={{borderTop: '1px solid var(--seamlane-divider)'}}>
      <Stack gap={4} w={104} align="center" flex="none">
        {file.hasPreview ? (
          <FilePreview file={file} size={PREVIEW_SIZE} />
        ) : (
          <Center
            w={PREVIEW_SIZE}
            h={PREVIEW_SIZE}
            bdrs="md"
            bg="var(--seamlane-raised)"
            c="dimmed"
            fw={800}>
            {getFileTypeLabel(file)}
          </Center>
        )}
        <UploadButton
          kind="document"
          variant="subtle"
          size="compact-sm"
          label={t('replaceFile')}
          onUpload={([newFile]) => onReplace(newFile)}
        />
      </Stack>
      <Stack gap="xs" flex={1} miw={0}>
        {!file.hasPreview && (
          <Group>
            <FilePreview file={file} />
          </Group>
        )}
        {children}
      </Stack>
      <RemoveRowButton rowIndex={rowIndex} onRemove={onRemove} />
    </Group>
  );
}

/** Shows an error of the whole list, such as too many files. */
function ListError({form, name}: {form: EditorForm; name: 'logos' | 'artwork'}) {
  const error = useFormState({control: form.control, name}).errors[name];
  const message = error?.root?.message ?? error?.message;
  return (
    message && (
      <Alert color="danger" p="sm">
        {message}
      </Alert>
    )
  );
}

const referToFile = (file: StoredFile) => ({file, fileId: file.id});

export function LogosEditor({form}: {form: EditorForm}) {
  const {t} = useTranslation(['techPack', 'labels']);
  const {control} = form;
  const {fields: logos, append, update, remove} = useFieldArray({control, name: 'logos'});
  const methodOptions = LOGO_METHODS.map(value => ({
    value,
    label: t(`labels:logoMethod.${value}`),
  }));
  const appendLogos = (files: StoredFile[]) =>
    append(
      files.map(file => ({
        ...referToFile(file),
        placement: '',
        method: 'screen_print',
        colour: '',
        widthMm: '',
        heightMm: '',
      })),
    );

  return (
    <Section
      title={t('labels:techPackSection.logos')}
      description={t('logosHint')}
      actions={
        <UploadButton multiple kind="document" label={t('addLogo')} onUpload={appendLogos} />
      }>
      {logos.map((logo, index) => (
        <FileRow
          key={logo.id}
          file={logo.file}
          rowIndex={index}
          onRemove={remove}
          onReplace={file =>
            update(index, {...form.getValues(`logos.${index}`), ...referToFile(file)})
          }>
          <SimpleGrid cols={{base: 1, sm: 2}} spacing="xs">
            <TextField
              control={control}
              name={`logos.${index}.placement`}
              label={t('labels:techPackField.placement')}
              required
            />
            <SelectField
              control={control}
              name={`logos.${index}.method`}
              label={t('labels:techPackField.method')}
              options={methodOptions}
            />
            <Group grow gap="xs" align="flex-start">
              <TextField
                control={control}
                name={`logos.${index}.widthMm`}
                label={t('widthMm')}
                inputMode="numeric"
                required
              />
              <TextField
                control={control}
                name={`logos.${index}.heightMm`}
                label={t('heightMm')}
                inputMode="numeric"
              />
            </Group>
            <TextField
              control={control}
              name={`logos.${index}.colour`}
              label={t('labels:techPackField.colour')}
            />
          </SimpleGrid>
        </FileRow>
      ))}
      <ListError form={form} name="logos" />
    </Section>
  );
}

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
        ...referToFile(file),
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
            update(index, {...form.getValues(`artwork.${index}`), ...referToFile(file)})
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
      <ListError form={form} name="artwork" />
    </Section>
  );
}
