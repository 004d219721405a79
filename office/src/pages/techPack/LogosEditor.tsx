import {Group, SimpleGrid} from '@mantine/core';
import type {StoredFile} from '@seamlane/contract/files';
import {LOGO_METHODS} from '@seamlane/contract/tech-packs';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField, TextField} from '../../components/form/fields';
import {Section} from '../../components/Page';
import {UploadButton} from '../../components/UploadButton';
import type {EditorForm} from './editorForm';
import {buildFileFields, FileListError, FileRow} from './fileList';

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
        ...buildFileFields(file),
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
            update(index, {...form.getValues(`logos.${index}`), ...buildFileFields(file)})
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
      <FileListError form={form} name="logos" />
    </Section>
  );
}
