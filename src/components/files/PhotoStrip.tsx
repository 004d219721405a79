import type {StoredFile} from '@seamlane/contract/files';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../context/themeContext';
import {Row} from '../Layout';
import {Touchable} from '../Touchable';
import {ImageViewer} from './ImageViewer';
import {StoredImage} from './StoredImage';

/** Wrapping thumbnails that open the full-size viewer. */
export function PhotoStrip({photos, size = 72}: {photos: StoredFile[]; size?: number}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('viewPhoto', {number: index + 1})}
          onPress={() => setViewedIndex(index)}>
          <StoredImage
            fileId={photo.id}
            style={{width: size, height: size, borderRadius: 12, backgroundColor: colors.raised}}
          />
        </Touchable>
      ))}
      {viewedIndex !== null && (
        <ImageViewer
          files={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Row>
  );
}
