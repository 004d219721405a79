import {Button, Stack, Text, UnstyledButton} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {formatByteCount, PALETTES} from '@seamlane/contract';
import {fileRoutes, type StoredFile} from '@seamlane/contract/files';
import {IconDownload} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {useRouteDownload} from '../api/useRouteDownload';
import {Dialog} from './Dialog';
import {StoredImage} from './StoredImage';

function FileDownloadButton({file}: {file: StoredFile}) {
  const download = useRouteDownload(fileRoutes.downloadOfficeFile, file.name);
  return (
    <Button
      variant="default"
      maw="100%"
      leftSection={<IconDownload aria-hidden size={16} />}
      loading={download.isPending}
      onClick={() => download.mutate({params: {fileId: file.id, variant: 'original'}})}>
      <Text
        span
        inherit
        truncate
        lh="md">{`${file.name} · ${formatByteCount(file.byteCount)}`}</Text>
    </Button>
  );
}

/** A thumbnail that opens at full size, or a download button for a file without a preview. */
export function FilePreview({file, size = 88}: {file: StoredFile; size?: number}) {
  const {t} = useTranslation();
  const [isOpen, {open, close}] = useDisclosure();
  if (!file.hasPreview) {
    return <FileDownloadButton file={file} />;
  }
  return (
    <>
      <UnstyledButton aria-label={t('viewFile', {name: file.name})} flex="none" onClick={open}>
        <StoredImage
          fileId={file.id}
          w={size}
          h={size}
          fit={file.kind === 'photo' ? 'cover' : 'contain'}
          bg={PALETTES.light.chip}
        />
      </UnstyledButton>
      {isOpen && (
        <Dialog onClose={close} title={file.name} size="xl">
          <Stack align="center">
            <StoredImage
              fileId={file.id}
              variant="preview"
              alt={file.name}
              fit="contain"
              mah="70vh"
              bg={PALETTES.light.chip}
            />
            <FileDownloadButton file={file} />
          </Stack>
        </Dialog>
      )}
    </>
  );
}
