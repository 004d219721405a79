import {Alert, Center, Group, Stack} from '@mantine/core';
import type {StoredFile} from '@seamlane/contract/files';
import {getFileTypeLabel} from '@seamlane/contract/tech-packs';
import type {PropsWithChildren} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FilePreview} from '../../components/FilePreview';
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

export function FileRow({file, rowIndex, onReplace, onRemove, children}: FileRowProps) {
  const {t} = useTranslation('techPack');
  return (
    <Group align="flex-start" pt="md" style={{borderTop: '1px solid var(--seamlane-divider)'}}>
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
      <Group flex="1 1 280px" miw={0} align="flex-start" wrap="nowrap">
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
    </Group>
  );
}

/** Shows an error of the whole list, such as too many files. */
export function FileListError({form, name}: {form: EditorForm; name: 'logos' | 'artwork'}) {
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

export const buildFileFields = (file: StoredFile) => ({file, fileId: file.id});
