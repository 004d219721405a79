import type {Step, Timeline} from '@seamlane/contract/steps';

export type StepSheetName = 'sample' | 'shipping' | 'delay' | 'photos' | 'undo';

export interface StepSheetProps {
  threadId: string;
  timeline: Timeline;
  step: Step;
  onClose: () => void;
}
