import type {ImportOutcome} from '@seamlane/contract/stock-sheets';
import type {IconName} from '../../../components/Icon';
import type {Tone} from '../../../utils/theme';

export const OUTCOME_STYLES: Record<ImportOutcome, {icon: IconName; tone: Tone}> = {
  faulty: {icon: 'alert-circle-outline', tone: 'danger'},
  conflict: {icon: 'history', tone: 'warning'},
  changed: {icon: 'swap-vertical', tone: 'primary'},
  new: {icon: 'plus', tone: 'success'},
  unchanged: {icon: 'equal', tone: 'neutral'},
};
