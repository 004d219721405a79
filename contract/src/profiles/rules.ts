import {countCalendarDays} from '../values/dates';

export const CERTIFICATE_WARNING_DAYS = 30;

export type CertificateStatus = 'valid' | 'expiring' | 'expired';

/** A certificate is valid through the whole day of `expiresOn`. One without an expiry is always valid. */
export function getCertificateStatus(expiresOn: string | null, today: string): CertificateStatus {
  const remainingDays = expiresOn === null ? Infinity : countCalendarDays(today, expiresOn);
  if (remainingDays < 0) {
    return 'expired';
  }
  return remainingDays <= CERTIFICATE_WARNING_DAYS ? 'expiring' : 'valid';
}
