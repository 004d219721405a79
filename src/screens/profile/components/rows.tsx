import type {WorkModeKind} from '@seamlane/contract';
import {
  CERTIFICATE_STATUS_TONES,
  getCertificateStatus,
  type Certificate,
  type Site,
  type WorkMode,
} from '@seamlane/contract/profiles';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../../components/Icon';
import {RowCard} from '../../../components/RowCard';
import {useToday} from '../../../hooks/useServerTime';

export interface EntryRowProps<Entry> {
  entry: Entry;
  onPress?: () => void;
}

const WORK_MODE_ICONS: Record<WorkModeKind, IconName> = {
  ready_stock: 'package-variant-closed',
  branded_ready_stock: 'tag-outline',
  custom: 'content-cut',
  materials: 'layers-outline',
};

export function WorkModeRow({workMode}: {workMode: WorkMode}) {
  const {t} = useTranslation(['profile', 'labels']);
  return (
    <RowCard
      icon={WORK_MODE_ICONS[workMode.kind]}
      title={t(`labels:workMode.${workMode.kind}`)}
      detail={`${t('moqTerm', {moq: workMode.moq})} · ${t('dispatchTerm', {count: workMode.dispatchDays})}`}
    />
  );
}

export function CertificateRow({entry: {name, expiresOn}, onPress}: EntryRowProps<Certificate>) {
  const {t} = useTranslation('profile');
  const status = getCertificateStatus(expiresOn, useToday());
  return (
    <RowCard
      icon={status === 'valid' ? 'certificate-outline' : 'alert-outline'}
      tone={CERTIFICATE_STATUS_TONES[status]}
      title={name}
      detail={expiresOn ? t(`expiry.${status}`, {expiresOn}) : t('noExpiry')}
      onPress={onPress}
    />
  );
}

export function SiteRow({entry, onPress}: EntryRowProps<Site>) {
  return (
    <RowCard icon="map-marker-outline" title={entry.name} detail={entry.city} onPress={onPress} />
  );
}
