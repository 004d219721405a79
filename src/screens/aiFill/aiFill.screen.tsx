import type {AiDraft} from '@seamlane/contract/ai-fill';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/QueryView';
import {useGetAiDraftQuery} from '../../services/aiFillApi';
import {useGetProfileQuery} from '../../services/profileApi';
import {Screen} from '../layout/Screen';
import {DocumentSelection} from './components/DocumentSelection';
import {NoProposals} from './components/NoProposals';
import {ProposalReview} from './components/ProposalReview';
import {ReadingProgress} from './components/ReadingProgress';

function DraftView({draft}: {draft: AiDraft}) {
  const profileQuery = useGetProfileQuery();
  if (draft.status === 'running') {
    return <ReadingProgress files={draft.files} />;
  }
  if (draft.proposals.length === 0) {
    return <NoProposals draft={draft} />;
  }
  return (
    <QueryView query={profileQuery}>
      {profile => <ProposalReview draft={draft} profile={profile} />}
    </QueryView>
  );
}

export function AiFillScreen() {
  const {t} = useTranslation(['aiFill', 'profile']);
  const draftQuery = useGetAiDraftQuery();
  const isReviewing = Boolean(draftQuery.currentData?.draft?.proposals.length);

  return (
    <Screen title={t(isReviewing ? 'review' : 'profile:fillWithAi')}>
      <QueryView query={draftQuery}>
        {({draft}) => (draft ? <DraftView key={draft.id} draft={draft} /> : <DocumentSelection />)}
      </QueryView>
    </Screen>
  );
}
