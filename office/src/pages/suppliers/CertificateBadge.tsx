import {Badge} from '@mantine/core';
import {getCalendarDate} from '@seamlane/contract';
import {
  CERTIFICATE_STATUS_TONES,
  getCertificateStatus,
  type Certificate,
} from '@seamlane/contract/profiles';
import {useTranslation} from 'react-i18next';

interface CertificateBadgeProps {
  certificate: Certificate;
  /** The supplier's zone, which defines today's date. */
  timeZone: string;
  showsName?: boolean;
}

export function CertificateBadge({certificate, timeZone, showsName}: CertificateBadgeProps) {
  const {t} = useTranslation('labels');
  const status = getCertificateStatus(certificate.expiresOn, getCalendarDate(Date.now(), timeZone));
  const statusText = t(`certificateStatus.${status}`);
  const nameText = status === 'valid' ? certificate.name : `${certificate.name} · ${statusText}`;
  return (
    <Badge
      color={CERTIFICATE_STATUS_TONES[status]}
      maw="100%"
      styles={{label: {overflow: 'hidden'}}}>
      {showsName ? nameText : statusText}
    </Badge>
  );
}
