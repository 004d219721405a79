import {
  formatLength,
  formatTolerance,
  type LengthUnit,
  type Measurement,
} from '@seamlane/contract/tech-packs';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/Text';

export function TargetLength({target, unit}: {target: Measurement; unit: LengthUnit}) {
  const {t} = useTranslation('steps');
  const value = formatLength(target.valueCm, unit);
  return (
    <Text variant="caption" tone="muted">
      {t('target', {value, tolerance: formatTolerance(target.tolCm, unit)})}
    </Text>
  );
}
