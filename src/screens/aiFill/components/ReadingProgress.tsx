import type {DraftFile} from '@seamlane/contract/ai-fill';
import {useTranslation} from 'react-i18next';
import {ProgressBar} from '../../../components/ProgressBar';
import {ScrollBody} from '../../../components/ScrollBody';
import {Text} from '../../../components/Text';
import {useGetAiDraftQuery} from '../../../services/aiFillApi';
import {DiscardDraftButton} from './DiscardDraftButton';
import {DraftFileRow} from './DraftFileRow';
import {StatusHeader} from './StatusHeader';

const POLLING_INTERVAL_MS = 1500;

/** Polls the draft while it is mounted. */
export function ReadingProgress({files}: {files: DraftFile[]}) {
  const {t} = useTranslation('aiFill');
  useGetAiDraftQuery(undefined, {pollingInterval: POLLING_INTERVAL_MS});
  const doneCount = files.filter(({status}) => status === 'read' || status === 'failed').length;
  const progressText = t('progress', {doneCount, fileCount: files.length});

  return (
    <ScrollBody>
      <StatusHeader icon="creation" title={t('readingTitle')} message={t('canLeave')} />
      <ProgressBar fraction={doneCount / files.length} label={progressText} />
      <Text aria-live="polite" variant="smallStrong" tone="primary">
        {progressText}
      </Text>
      {files.map(draftFile => (
        <DraftFileRow key={draftFile.file.id} draftFile={draftFile} />
      ))}
      <DiscardDraftButton label={t('stopReading')} />
    </ScrollBody>
  );
}
