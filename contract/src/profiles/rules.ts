import {countCalendarDays} from '../values/dates';
import type {Profile} from './schemas';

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

export const CERTIFICATE_STATUS_TONES = {
  valid: 'success',
  expiring: 'warning',
  expired: 'danger',
} as const satisfies Record<CertificateStatus, string>;

/** The sections that head office needs in order to match orders to a supplier. */
export const CORE_PROFILE_SECTIONS = [
  'categories',
  'workModes',
  'services',
  'qualityLevel',
  'description',
  'photos',
] as const;

export function listEmptyCoreSections(profile: Profile) {
  const contents = {
    ...profile,
    description: profile.description.en + profile.description.zh,
    qualityLevel: profile.qualityLevel ?? '',
  };
  return CORE_PROFILE_SECTIONS.filter(section => contents[section].length === 0);
}
