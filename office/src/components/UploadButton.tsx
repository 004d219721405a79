import {Button, FileButton, type ButtonProps} from '@mantine/core';
import {useErrorText} from '@seamlane/client';
import {
  checkFileSize,
  fileRoutes,
  PHOTO_EXTENSIONS,
  type StoredFile,
  type UploadKind,
} from '@seamlane/contract/files';
import {IconUpload} from '@tabler/icons-react';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {callRoute} from '../api/callRoute';
import {showToast} from './toasts';

interface UploadButtonProps extends ButtonProps {
  label: string;
  kind: UploadKind;
  multiple?: boolean;
  /** Called once with the files that were stored. Each failure shows a toast that names its file. */
  onUpload: (files: [StoredFile, ...StoredFile[]]) => void;
}

export function UploadButton({
  label,
  kind,
  multiple = false,
  onUpload,
  ...buttonProps
}: UploadButtonProps) {
  const {t} = useTranslation();
  const {describeFailure} = useErrorText();
  const resetInput = useRef<() => void>(null);
  const [progress, setProgress] = useState<number | null>(null);

  async function uploadFiles(files: File[]) {
    const storedFiles: StoredFile[] = [];
    for (const [index, file] of files.entries()) {
      const showFailure = (error: unknown) =>
        showToast('danger', describeFailure(error), file.name);
      const onProgress = (fraction: number) => setProgress((index + fraction) / files.length);
      const sizeFailure = checkFileSize(file.size);
      if (sizeFailure) {
        showFailure(sizeFailure);
        continue;
      }
      onProgress(0);
      try {
        storedFiles.push(
          await callRoute(
            fileRoutes.uploadOfficeFile,
            {query: {kind, name: file.name}},
            {file, onProgress},
          ),
        );
      } catch (error) {
        showFailure(error);
      }
    }
    setProgress(null);
    resetInput.current?.();
    const [firstFile, ...otherFiles] = storedFiles;
    if (firstFile) {
      onUpload([firstFile, ...otherFiles]);
    }
  }

  return (
    <FileButton
      resetRef={resetInput}
      multiple={multiple}
      accept={
        kind === 'photo' ? PHOTO_EXTENSIONS.map(extension => `.${extension}`).join() : undefined
      }
      onChange={selection => uploadFiles([selection ?? []].flat())}>
      {triggerProps => (
        <Button
          variant="light"
          leftSection={<IconUpload aria-hidden size={16} />}
          disabled={progress !== null}
          {...buttonProps}
          {...triggerProps}>
          {progress === null ? label : t('uploading', {percent: Math.round(progress * 100)})}
        </Button>
      )}
    </FileButton>
  );
}
