import type {Proposal} from '@seamlane/contract/ai-fill';
import {useState} from 'react';
import {useDraft} from '../../hooks/useDraft';

/** An accepted decision holds the proposal as the owner edited it. */
export type Decision = {status: 'accepted'; proposal: Proposal} | {status: 'rejected'};

type DecisionsByProposalId = Partial<Record<number, Decision>>;

/** The owner's decisions on a draft, which stay on the device when they leave the screen. */
export function useDecisions(draftId: string) {
  const savedReview = useDraft<{draftId: string; decisions: DecisionsByProposalId}>('aiFillReview');
  const [decisions, setDecisions] = useState(() => {
    const review = savedReview.read();
    return review?.draftId === draftId ? review.decisions : {};
  });

  function setDecision(proposalId: number, decision: Decision | undefined) {
    const nextDecisions = {...decisions, [proposalId]: decision};
    setDecisions(nextDecisions);
    savedReview.save({draftId, decisions: nextDecisions});
  }

  return {decisions, setDecision, clearDecisions: savedReview.clear};
}
