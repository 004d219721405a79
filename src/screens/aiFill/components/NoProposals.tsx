import {StackActions, useNavigation} from '@react-navigation/native';
import {isTransientFailure, type AiDraft} from '@seamlane/contract/ai-fill';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../../components/Button';
import {ActionBar, ScrollBody} from '../../../components/ScrollBody';
import {useDiscardAiDraftMutation} from '../../../services/aiFillApi';
import {DocumentSelection} from './DocumentSelection';
import {DraftFileRow} from './DraftFileRow';
import {StatusHeader} from './StatusHeader';

/** A finished draft whose files all failed, or stated nothing new. */
export function NoProposals({draft}: {draft: AiDraft}) {
  const {t} = useTranslation(['aiFill', 'common']);
  const navigation = useNavigation();
  const [discardAiDraft] = useDiscardAiDraftMutation();
  const [isRetrying, setIsRetrying] = useState(false);

  function openEditor() {
    void discardAiDraft();
    navigation.dispatch(StackActions.popTo('EditProfile'));
  }

  if (isRetrying) {
    const retryableFiles = draft.files.filter(({failureCode}) => isTransientFailure(failureCode));
    return <DocumentSelection initialFiles={retryableFiles.map(({file}) => file)} />;
  }
  return (
    <>
      <ScrollBody>
        {draft.status === 'failed' ? (
          <StatusHeader
            icon="file-alert-outline"
            tone="danger"
            title={t('failedTitle')}
            message={t('failedMessage')}
          />
        ) : (
          <StatusHeader
            icon="file-search-outline"
            title={t('nothingNewTitle')}
            message={t('nothingNewMessage')}
          />
        )}
        {draft.files.map(draftFile => (
          <DraftFileRow key={draftFile.file.id} draftFile={draftFile} />
        ))}
      </ScrollBody>
      <ActionBar>
        <ButtonRow>
          <Button flex={1} variant="secondary" label={t('fillByHand')} onPress={openEditor} />
          <Button flex={1} label={t('common:tryAgain')} onPress={() => setIsRetrying(true)} />
        </ButtonRow>
      </ActionBar>
    </>
  );
}
