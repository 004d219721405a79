import {PHOTO_EXTENSIONS, type StoredFile} from '@seamlane/contract/files';
import {MAX_PROFILE_PHOTOS} from '@seamlane/contract/profiles';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import type {LocalFile} from '../../../../models/services';
import {Button} from '../../../components/Button';
import {PhotoStrip} from '../../../components/files/PhotoStrip';
import {PickerSheet} from '../../../components/files/PickerSheet';
import {ProgressBar} from '../../../components/ProgressBar';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {useIsOnline} from '../../../context/connectivityContext';
import {useShowFailure} from '../../../hooks/useShowFailure';
import {useUploads} from '../../../hooks/useUploads';
import {useAddProfilePhotoMutation} from '../../../services/profileApi';
import {GUTTER, MAX_CONTENT_WIDTH} from '../../../utils/theme';

const COLUMN_COUNT = 3;
const PHOTO_GAP = 8;

function usePhotoSize(): number {
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
  return Math.floor((contentWidth - (COLUMN_COUNT - 1) * PHOTO_GAP) / COLUMN_COUNT);
}

/** The photo grid of the business page. A photo added here is saved at once. */
export function ProfilePhotos({photos, canAdd}: {photos: StoredFile[]; canAdd: boolean}) {
  const {t} = useTranslation(['common', 'labels', 'profile']);
  const isOnline = useIsOnline();
  const photoSize = usePhotoSize();
  const showFailure = useShowFailure();
  const {progress, uploadFiles} = useUploads();
  const [addProfilePhoto] = useAddProfilePhotoMutation();
  const [isPicking, setIsPicking] = useState(false);

  function requestPhotos() {
    if (photos.length < MAX_PROFILE_PHOTOS) {
      setIsPicking(true);
    } else {
      showToast('warning', t('photoLimit', {maxCount: MAX_PROFILE_PHOTOS}));
    }
  }

  async function addPhotos(files: LocalFile[]) {
    for (const {id} of await uploadFiles(files, 'photo')) {
      await addProfilePhoto({body: {id}}).unwrap().catch(showFailure);
    }
  }

  return (
    <>
      <SectionTitle
        title={t('labels:profileField.photos')}
        trailing={
          canAdd && (
            <Button
              variant="link"
              icon="plus"
              label={t('addPhotos')}
              disabled={!isOnline || progress !== null}
              onPress={requestPhotos}
            />
          )
        }
      />
      {progress !== null && <ProgressBar fraction={progress} label={t('uploading')} />}
      {photos.length > 0 ? (
        <PhotoStrip photos={photos} size={photoSize} />
      ) : (
        <Text tone="muted">{t('profile:noPhotos', {maxCount: MAX_PROFILE_PHOTOS})}</Text>
      )}
      {isPicking && (
        <PickerSheet
          title={t('addPhotos')}
          maxCount={MAX_PROFILE_PHOTOS - photos.length}
          extensions={PHOTO_EXTENSIONS}
          onPick={addPhotos}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
