import {Group, Text, VisuallyHidden} from '@mantine/core';
import {getReasonWeight, type MatchReason} from '@seamlane/contract/matching';
import {IconCheck, IconMinus, IconX} from '@tabler/icons-react';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

function getAppearance(reason: MatchReason) {
  const weight = getReasonWeight(reason);
  if (weight === 0) {
    return {Icon: IconMinus, color: 'dimmed', prefixKey: null};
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
    <Group id={id} gap="2px 12px" pl={32} pos="relative">
      {reasons.map(reason => {
        const {Icon, color, prefixKey} = getAppearance(reason);
        return (
          <Group key={reason.code} gap={3} c={color} wrap="nowrap">
            <Icon aria-hidden size={14} stroke={2.5} style={{flexShrink: 0}} />
            {prefixKey && <VisuallyHidden>{t(prefixKey)}</VisuallyHidden>}
            <Text size="xs" fw={500}>
              {t(`reason.${reason.code}`, {...reason.values})}
            </Text>
          </Group>
        );
      })}
    </Group>
  );
});
