import type {TechPackChange} from '@seamlane/contract/tech-packs';
import {useTranslation} from 'react-i18next';
import {Pill} from '../../../components/Pill';

/** Marks a new or changed entry. It renders nothing without `change`. */
export function ChangePill({change}: {change: TechPackChange | undefined}) {
  const {t} = useTranslation('labels');
  return (
    change && (
      <Pill tone="warning" icon="swap-horizontal" label={t(`techPackChange.${change.kind}`)} />
    )
  );
}
