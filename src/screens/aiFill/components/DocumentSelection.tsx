import {BYTES_PER_MEGABYTE, formatByteCount} from '@seamlane/contract';
import {MAX_DRAFT_FILE_BYTES, MAX_DRAFT_FILES} from '@seamlane/contract/ai-fill';
import type {StoredFile} from '@seamlane/contract/files';
import {DOCUMENT_EXTENSIONS} from '@seamlane/contract/profiles';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalFile} from '../../../../models/services';
import {Button, IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {PickerSheet} from '../../../components/files/PickerSheet';
import {UploadZone} from '../../../components/files/UploadZone';
import {UnsavedChangesGuard} from '../../../components/form/UnsavedChangesGuard';
import {IconTile} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {ProgressBar} from '../../../components/ProgressBar';
import {RowCard} from '../../../components/RowCard';
import {ActionBar, ScrollBody} from '../../../components/ScrollBody';
import {Text} from '../../../components/Text';
import {useIsOnline} from '../../../context/connectivityContext';
import {useShowFailure} from '../../../hooks/useShowFailure';
import {useUploads} from '../../../hooks/useUploads';
import {useStartAiDraftMutation} from '../../../services/aiFillApi';
import {getDocumentUploadKind} from '../../../utils/getDocumentUploadKind';
import {StatusHeader} from './StatusHeader';

const EXAMPLES = [
  {name: 'licence', icon: 'card-account-details-outline'},
  {name: 'certificate', icon: 'certificate-outline'},
  {name: 'brochure', icon: 'book-open-outline'},
  {name: 'photo', icon: 'tshirt-crew-outline'},
] as const;

function ExampleList() {
  const {t} = useTranslation('aiFill');
  return (
    <Card>
      {EXAMPLES.map(({name, icon}) => (
        <Row key={name} gap={12}>
          <IconTile name={icon} size={36} />
          <Column flex={1} gap={0}>
            <Text variant="strong">{t(`example.${name}`)}</Text>
            <Text variant="small" tone="muted">
              {t(`exampleHint.${name}`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

function SelectedFileRow({file, onRemove}: {file: StoredFile; onRemove: () => void}) {
  const {t} = useTranslation('profile');
  return (
    <RowCard
      icon={file.hasPreview ? 'file-image-outline' : 'file-document-outline'}
      title={file.name}
      detail={formatByteCount(file.byteCount)}
      trailing={
        <IconButton icon="close" label={t('removeEntry', {name: file.name})} onPress={onRemove} />
      }
    />
  );
}

export function DocumentSelection({initialFiles = []}: {initialFiles?: StoredFile[]}) {
  const {t} = useTranslation(['aiFill', 'common']);
  const isOnline = useIsOnline();
  const showFailure = useShowFailure();
  const {progress, uploadFiles} = useUploads();
  const [startAiDraft, {isLoading, isSuccess}] = useStartAiDraftMutation();
  const [files, setFiles] = useState(initialFiles);
  const [isPicking, setIsPicking] = useState(false);
  const hasFiles = files.length > 0;
  const isBlocked = !isOnline || progress !== null;

  async function addFiles(localFiles: LocalFile[]) {
    for (const localFile of localFiles) {
      const storedFiles = await uploadFiles([localFile], getDocumentUploadKind(localFile));
      setFiles(current => [...current, ...storedFiles]);
    }
  }

  const startReading = () =>
    startAiDraft({body: {fileIds: files.map(file => file.id)}})
      .unwrap()
      .catch(showFailure);

  return (
    <>
      <ScrollBody>
        <StatusHeader icon="creation" title={t('introTitle')} message={t('introMessage')} />
        <UploadZone
          title={t(hasFiles ? 'addMoreDocuments' : 'chooseDocuments')}
          hint={t('limits', {
            maxCount: MAX_DRAFT_FILES,
            megabytes: MAX_DRAFT_FILE_BYTES / BYTES_PER_MEGABYTE,
          })}
          hasSelection={hasFiles}
          disabled={isBlocked || files.length >= MAX_DRAFT_FILES}
          onPress={() => setIsPicking(true)}
        />
        {progress !== null && <ProgressBar fraction={progress} label={t('common:uploading')} />}
        {files.map(file => (
          <SelectedFileRow
            key={file.id}
            file={file}
            onRemove={() => setFiles(files.filter(other => other !== file))}
          />
        ))}
        {!hasFiles && <ExampleList />}
      </ScrollBody>
      <ActionBar>
        <OfflineNotice />
        <Button
          label={t('readDocuments')}
          isLoading={isLoading || isSuccess}
          disabled={isBlocked || !hasFiles}
          onPress={startReading}
        />
      </ActionBar>
      {isPicking && (
        <PickerSheet
          title={t('chooseDocuments')}
          maxCount={MAX_DRAFT_FILES - files.length}
          maxBytes={MAX_DRAFT_FILE_BYTES}
          extensions={DOCUMENT_EXTENSIONS}
          onPick={addFiles}
          onClose={() => setIsPicking(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={hasFiles && !isSuccess} />
    </>
  );
}
