import {useErrorText} from '@seamlane/client';
import {checkFileSize} from '@seamlane/contract/files';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalFile} from '../../../models/services';
import {useServices} from '../../context/servicesContext';
import {Banner} from '../Banner';
import {Column} from '../Layout';
import {RowCard} from '../RowCard';
import {Sheet} from '../Sheet';

export type PickerSource = 'camera' | 'library' | 'documents';

interface PickerSheetProps {
  title: string;
  maxCount: number;
  maxBytes?: number;
  /** Limits the file picker. Omit it to allow any file. */
  extensions?: string[];
  onPick: (files: LocalFile[], source: PickerSource) => void;
  onClose: () => void;
}

/** Offers the camera, the photo library and the file picker, and refuses a selection past its limits. */
export function PickerSheet({
  title,
  maxCount,
  maxBytes,
  extensions,
  onPick,
  onClose,
}: PickerSheetProps) {
  const {t} = useTranslation();
  const {pickers} = useServices();
  const {describeFailure} = useErrorText();
  const [notice, setNotice] = useState<string>();

  function describeLimitViolation(files: LocalFile[]) {
    if (files.length > maxCount) {
      return t('tooManyFiles', {maxCount});
    }
    const oversizedFile = files.find(file => checkFileSize(file.byteCount, maxBytes));
    return (
      oversizedFile &&
      `${oversizedFile.name}: ${describeFailure(checkFileSize(oversizedFile.byteCount, maxBytes))}`
    );
  }

  // The sheet stays open during the pick, because iOS cannot present a picker from a closing modal.
  async function pickFiles(source: PickerSource) {
    const openPicker = {
      camera: () => pickers.takePhoto(),
      library: () => pickers.pickPhotos(maxCount),
      documents: () => pickers.pickDocuments(maxCount, extensions),
    }[source];
    const result = await openPicker().catch(() => null);
    if (result === null) {
      setNotice(t('pickFailed'));
      return;
    }
    if (result.status === 'denied') {
      setNotice(t(source === 'camera' ? 'cameraDenied' : 'libraryDenied'));
      return;
    }
    const violation = describeLimitViolation(result.files);
    setNotice(violation);
    if (!violation && result.files.length > 0) {
      onClose();
      onPick(result.files, source);
    }
  }

  return (
    <Sheet title={title} icon="paperclip" onClose={onClose}>
      {notice ? <Banner tone="warning" message={notice} /> : null}
      <Column gap={8}>
        <RowCard icon="camera-outline" title={t('takePhoto')} onPress={() => pickFiles('camera')} />
        <RowCard
          icon="image-multiple-outline"
          title={t('choosePhotos')}
          onPress={() => pickFiles('library')}
        />
        <RowCard
          icon="file-outline"
          title={t('chooseFiles')}
          onPress={() => pickFiles('documents')}
        />
      </Column>
    </Sheet>
  );
}
