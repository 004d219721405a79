import {PHOTO_EXTENSIONS, type StoredFile} from '@seamlane/contract/files';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LocalFile} from '../../../models/services';
import {useTheme} from '../../context/themeContext';
import type {Uploads} from '../../hooks/useUploads';
import {MIN_TOUCH_SIZE} from '../../utils/theme';
import {IconButton} from '../Button';
import {Icon} from '../Icon';
import {Column, Row} from '../Layout';
import {ProgressBar} from '../ProgressBar';
import {Text} from '../Text';
import {showToast} from '../Toast';
import {Touchable} from '../Touchable';
import {PickerSheet} from './PickerSheet';
import {StoredImage} from './StoredImage';

const TILE_WIDTH = 96;

interface PhotoGridEditorProps {
  photos: StoredFile[];
  onChange: (photos: StoredFile[]) => void;
  maxCount: number;
  /** From `useUploads`. The form should not submit while its `progress` is not null. */
  uploads: Uploads;
}

/** Adds, removes and reorders uploaded photos. */
export function PhotoGridEditor({
  photos,
  onChange,
  maxCount,
  uploads: {progress, uploadFiles},
}: PhotoGridEditorProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isPicking, setIsPicking] = useState(false);
  const isUploading = progress !== null;

  function requestPhotos() {
    if (photos.length >= maxCount) {
      showToast('warning', t('photoLimit', {maxCount}));
    } else {
      setIsPicking(true);
    }
  }

  async function addPhotos(files: LocalFile[]) {
    onChange([...photos, ...(await uploadFiles(files, 'photo'))]);
  }

  function movePhoto(photo: StoredFile, targetIndex: number) {
    const others = photos.filter(other => other !== photo);
    onChange([...others.slice(0, targetIndex), photo, ...others.slice(targetIndex)]);
  }

  return (
    <Column>
      <Row wrap>
        {photos.map((photo, index) => (
          <View key={photo.id} style={[styles.tile, {backgroundColor: colors.raised}]}>
            <StoredImage
              fileId={photo.id}
              label={t('photo', {number: index + 1})}
              style={styles.image}
            />
            <Row gap={0}>
              <IconButton
                icon="arrow-left"
                label={t('movePhotoEarlier', {number: index + 1})}
                disabled={isUploading || index === 0}
                onPress={() => movePhoto(photo, index - 1)}
              />
              <IconButton
                icon="trash-can-outline"
                tone="danger"
                label={t('removePhoto', {number: index + 1})}
                disabled={isUploading}
                onPress={() => onChange(photos.filter(other => other !== photo))}
              />
            </Row>
          </View>
        ))}
        <Touchable
          disabled={isUploading}
          onPress={requestPhotos}
          style={[styles.tile, styles.addTile, {borderColor: colors.primaryText}]}>
          <Icon name="camera-plus-outline" size={28} tone="primary" />
          <Text variant="captionStrong" tone="primary" align="center">
            {t('addPhotos')}
          </Text>
        </Touchable>
      </Row>
      {isUploading && <ProgressBar fraction={progress} label={t('uploading')} />}
      {isPicking && (
        <PickerSheet
          title={t('addPhotos')}
          maxCount={maxCount - photos.length}
          extensions={PHOTO_EXTENSIONS}
          onPick={addPhotos}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_WIDTH,
    height: TILE_WIDTH + MIN_TOUCH_SIZE,
    borderRadius: 12,
    overflow: 'hidden',
    alignItems: 'center',
  },
  image: {width: TILE_WIDTH, height: TILE_WIDTH},
  addTile: {borderWidth: 1.5, borderStyle: 'dashed', justifyContent: 'center', gap: 4},
});
