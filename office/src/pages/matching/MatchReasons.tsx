import {VisuallyHidden} from '@mantine/core';
import {getReasonWeight, type MatchReason} from '@seamlane/contract/matching';
import {IconCheck, IconMinus, IconX} from '@tabler/icons-react';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import classes from './matching.module.css';

function getAppearance(reason: MatchReason) {
  const weight = getReasonWeight(reason);
  if (weight === 0) {
    return {Icon: IconMinus, color: 'neutral', prefixKey: null};
  }
  return weight > 0
    ? ({Icon: IconCheck, color: 'success', prefixKey: 'for'} as const)
    : ({Icon: IconX, color: 'danger', prefixKey: 'against'} as const);
}

interface MatchReasonsProps {
  id: string;
  reasons: MatchReason[];
}

/** Memoized, because selecting one supplier renders the whole list again. */
export const MatchReasons = memo(function MatchReasons({id, reasons}: MatchReasonsProps) {
  const {t} = useTranslation('matching');
  return (
    <div id={id} className={classes.reasons}>
      {reasons.map(reason => {
        const {Icon, color, prefixKey} = getAppearance(reason);
        return (
          <span
            key={reason.code}
            className={classes.reason}
            style={{color: `var(--mantine-color-${color}-text)`}}>
            <Icon aria-hidden size={14} stroke={2.5} />
            {prefixKey && <VisuallyHidden>{t(prefixKey)}</VisuallyHidden>}
            {t(`reason.${reason.code}`, {...reason.values})}
          </span>
        );
      })}
    </div>
  );
});
