import type {SampleRound} from './schemas';

/** Only a request for changes opens a new round. A withdrawn round's number is used again. */
export function getNextRoundNumber(rounds: SampleRound[]): number {
  return rounds.filter(round => round.status === 'changes_requested').length + 1;
}
