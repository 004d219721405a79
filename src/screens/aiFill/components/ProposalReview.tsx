import {isProposalComplete, type AiDraft, type Proposal} from '@seamlane/contract/ai-fill';
import {MAX_PROFILE_PHOTOS, type Profile} from '@seamlane/contract/profiles';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollBody} from '../../../components/ScrollBody';
import {showToast} from '../../../components/Toast';
import {useDecisions} from '../useDecisions';
import {DiscardDraftButton} from './DiscardDraftButton';
import {DraftFileRow, isPartlyRead} from './DraftFileRow';
import {ProposalCard} from './ProposalCard';
import {ProposalEditor} from './ProposalEditor';
import {SaveReviewBar} from './SaveReviewBar';
import {StatusHeader} from './StatusHeader';

export function ProposalReview({draft, profile}: {draft: AiDraft; profile: Profile}) {
  const {t} = useTranslation(['aiFill', 'common']);
  const {decisions, setDecision, clearDecisions} = useDecisions(draft.id);
  const [editedProposal, setEditedProposal] = useState<Proposal | null>(null);

  const entries = draft.proposals.map(proposal => ({
    proposal,
    status: undefined,
    ...decisions[proposal.id],
  }));
  const acceptedProposals = entries
    .filter(entry => entry.status === 'accepted')
    .map(entry => entry.proposal);
  const photoCount =
    profile.photos.length + acceptedProposals.filter(({field}) => field === 'photos').length;
  const incompleteFiles = draft.files.filter(
    file => file.status === 'failed' || isPartlyRead(file),
  );

  function acceptProposal(proposal: Proposal) {
    if (proposal.field === 'photos' && photoCount >= MAX_PROFILE_PHOTOS) {
      showToast('warning', t('common:photoLimit', {maxCount: MAX_PROFILE_PHOTOS}));
    } else if (isProposalComplete(proposal)) {
      setDecision(proposal.id, {status: 'accepted', proposal});
    } else {
      setEditedProposal(proposal);
    }
  }

  return (
    <>
      <ScrollBody>
        <StatusHeader
          icon="creation"
          title={t('proposalCount', {count: entries.length})}
          message={t('reviewHint')}
        />
        {incompleteFiles.map(draftFile => (
          <DraftFileRow key={draftFile.file.id} draftFile={draftFile} />
        ))}
        {entries.map(({proposal, status}) => (
          <ProposalCard
            key={proposal.id}
            proposal={proposal}
            profile={profile}
            status={status}
            onAccept={() => acceptProposal(proposal)}
            onEdit={proposal.field === 'photos' ? undefined : () => setEditedProposal(proposal)}
            onReject={() => setDecision(proposal.id, {status: 'rejected'})}
            onUndo={() => setDecision(proposal.id, undefined)}
          />
        ))}
        <DiscardDraftButton label={t('startOver')} />
      </ScrollBody>
      <SaveReviewBar
        profile={profile}
        acceptedProposals={acceptedProposals}
        undecidedCount={entries.filter(entry => !entry.status).length}
        onSaved={clearDecisions}
      />
      {editedProposal && (
        <ProposalEditor
          proposal={editedProposal}
          profile={profile}
          onSubmit={acceptProposal}
          onClose={() => setEditedProposal(null)}
        />
      )}
    </>
  );
}
