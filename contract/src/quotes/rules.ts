import Big from 'big.js';
import type {Price} from './schemas';

export interface TargetGap {
  direction: 'above' | 'below' | 'equal';
  /** The unsigned gap as a percentage of the target, with at most one fraction digit. */
  percent: string;
}

const DIRECTIONS = {'-1': 'below', 0: 'equal', 1: 'above'} as const;

/** Compares two prices per unit. Returns undefined when their currencies differ. */
export function calculateTargetGap(price: Price, target: Price): TargetGap | undefined {
  if (price.currency !== target.currency) {
    return undefined;
  }
  const targetPerUnit = new Big(target.unitPrice).div(target.priceBasis);
  const gap = new Big(price.unitPrice).div(price.priceBasis).minus(targetPerUnit);
  return {
    direction: DIRECTIONS[gap.cmp(0)],
    percent: gap.abs().times(100).div(targetPerUnit).round(1).toFixed(),
  };
}
