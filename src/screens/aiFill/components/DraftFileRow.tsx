import {MAX_READ_PAGES, type DraftFile} from '@seamlane/contract/ai-fill';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {RowCard} from '../../../components/RowCard';
import {useTheme} from '../../../context/themeContext';

const STATUS_STYLES = {
  waiting: {icon: 'clock-outline', tone: 'neutral'},
  reading: {icon: 'text-recognition', tone: 'primary'},
  read: {icon: 'check', tone: 'success'},
  failed: {icon: 'alert-circle-outline', tone: 'danger'},
} as const;

export function isPartlyRead({pageCount}: DraftFile): boolean {
  return pageCount !== null && pageCount > MAX_READ_PAGES;
}

export function DraftFileRow({draftFile}: {draftFile: DraftFile}) {
  const {t} = useTranslation(['aiFill', 'errors']);
  const {tones} = useTheme();
  const {file, status, failureCode, pageCount} = draftFile;

  function describeStatus() {
    if (status === 'failed') {
      return t(`errors:${failureCode ?? 'reading_interrupted'}`);
    }
    return isPartlyRead(draftFile)
      ? t('partlyRead', {maxCount: MAX_READ_PAGES, pageCount})
      : t(`fileStatus.${status}`);
  }

  return (
    <RowCard
      {...STATUS_STYLES[status]}
      title={file.name}
      detail={describeStatus()}
      trailing={status === 'reading' && <ActivityIndicator aria-hidden color={tones.primary} />}
    />
  );
}
