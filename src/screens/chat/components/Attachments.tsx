import {formatByteCount} from '@seamlane/contract';
import type {StoredFile} from '@seamlane/contract/files';
import {partition} from 'es-toolkit';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {StoredImage} from '../../../components/files/StoredImage';
import {Icon, IconTile} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/themeContext';
import type {Attachment} from '../../../features/outboxSlice';
import {useDownload} from '../../../hooks/useDownload';
import {useChat} from '../chatContext';
import {LocalPhoto} from './LocalPhoto';

const ATTACHMENT_WIDTH = 248;
const PHOTO_GAP = 4;
const SINGLE_PHOTO_SIZE = 200;

/** The size is known before a photo loads, so loading never shifts the list. */
function usePhotoStyle(photoCount: number) {
  const columnCount = photoCount === 2 || photoCount === 4 ? 2 : 3;
  const cellSize = (ATTACHMENT_WIDTH - PHOTO_GAP * (columnCount - 1)) / columnCount;
  const size = photoCount === 1 ? SINGLE_PHOTO_SIZE : cellSize;
  return {width: size, height: size, borderRadius: 12, backgroundColor: useTheme().colors.chip};
}

function PhotoGrid({isOutgoing, children}: PropsWithChildren<{isOutgoing: boolean}>) {
  return (
    <Row wrap gap={PHOTO_GAP} justify={isOutgoing ? 'flex-end' : 'flex-start'} style={styles.width}>
      {children}
    </Row>
  );
}

function FileCard({
  file,
  trailing,
  onPress,
}: {
  file: {name: string; byteCount: number};
  trailing?: ReactNode;
  onPress?: () => void;
}) {
  return (
    <Card onPress={onPress} style={[styles.width, styles.fileCard]}>
      <IconTile name="file-document-outline" />
      <Column flex={1} gap={0}>
        <Text variant="smallStrong" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption" tone="muted">
          {formatByteCount(file.byteCount)}
        </Text>
      </Column>
      {trailing}
    </Card>
  );
}

function StoredDocument({file}: {file: StoredFile}) {
  const {colors} = useTheme();
  const {openOverlay} = useChat();
  const {downloadFile, isDownloading} = useDownload();
  if (isDownloading) {
    return (
      <FileCard
        file={file}
        trailing={<ActivityIndicator aria-hidden color={colors.primaryText} />}
      />
    );
  }
  const viewFile = () => openOverlay({type: 'viewer', files: [file], initialIndex: 0});
  return (
    <FileCard
      file={file}
      trailing={<Icon name={file.hasPreview ? 'eye-outline' : 'tray-arrow-down'} />}
      onPress={file.hasPreview ? viewFile : () => downloadFile(file)}
    />
  );
}

export function StoredAttachments({files, isOutgoing}: {files: StoredFile[]; isOutgoing: boolean}) {
  const {t} = useTranslation();
  const {openOverlay} = useChat();
  const [photos, documents] = partition(files, file => file.kind === 'photo');
  const photoStyle = usePhotoStyle(photos.length);
  return (
    <>
      {photos.length > 0 && (
        <PhotoGrid isOutgoing={isOutgoing}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={t('viewPhoto', {number: index + 1})}
              onPress={() => openOverlay({type: 'viewer', files: photos, initialIndex: index})}>
              <StoredImage fileId={photo.id} style={photoStyle} />
            </Touchable>
          ))}
        </PhotoGrid>
      )}
      {documents.map(file => (
        <StoredDocument key={file.id} file={file} />
      ))}
    </>
  );
}

export function QueuedAttachments({attachments}: {attachments: Attachment[]}) {
  const [photos, documents] = partition(attachments, attachment => attachment.kind === 'photo');
  const photoStyle = usePhotoStyle(photos.length);
  return (
    <>
      {photos.length > 0 && (
        <PhotoGrid isOutgoing>
          {photos.map(photo => (
            <LocalPhoto key={photo.key} attachment={photo} style={photoStyle} />
          ))}
        </PhotoGrid>
      )}
      {documents.map(file => (
        <FileCard key={file.key} file={file} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  width: {width: ATTACHMENT_WIDTH, maxWidth: '100%'},
  fileCard: {flexDirection: 'row', alignItems: 'center', gap: 10, borderRadius: 16, padding: 10},
});
