import {joinDetails} from '@seamlane/client';
import {
  findSavedCertificate,
  findSavedWorkMode,
  isProposalComplete,
  type Proposal,
} from '@seamlane/contract/ai-fill';
import {
  getCertificateStatus,
  MAX_PROFILE_PHOTOS,
  type Profile,
  type Site,
} from '@seamlane/contract/profiles';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../hooks/useServerTime';

const describeSite = ({name, city}: Site) => `${name} (${city})`;

/** Returns the texts of a proposal's card. `current` is empty when the profile has no such value. */
export function useProposalText(proposal: Proposal, profile: Profile) {
  const {t} = useTranslation(['labels', 'profile', 'aiFill']);
  const today = useToday();
  const {field, value} = proposal;

  function describeTerms({moq, dispatchDays}: Proposal<'workModes'>['value']) {
    return joinDetails(
      moq !== null && t('profile:moqTerm', {moq}),
      dispatchDays !== null && t('profile:dispatchTerm', {count: dispatchDays}),
    );
  }

  function describeExpiry({expiresOn}: {expiresOn: string | null}) {
    return expiresOn
      ? t(`profile:expiry.${getCertificateStatus(expiresOn, today)}`, {expiresOn})
      : t('profile:noExpiry');
  }

  function describeChange(): {title?: string; current?: string; proposed: string} {
    switch (field) {
      case 'legalName':
      case 'city':
        return {current: profile[field], proposed: value};
      case 'description':
        return {
          title: t(`profile:description.${value.language}`),
          current: profile.description[value.language],
          proposed: value.text,
        };
      case 'categories':
        return {
          current: joinDetails(...profile.categories.map(code => t(`category.${code}`))),
          proposed: joinDetails(...value.map(code => t(`category.${code}`))),
        };
      case 'services':
        return {
          current: joinDetails(...profile.services.map(code => t(`service.${code}`))),
          proposed: joinDetails(...value.map(code => t(`service.${code}`))),
        };
      case 'workModes': {
        const saved = findSavedWorkMode(profile, value.kind);
        return {
          title: t(`workMode.${value.kind}`),
          current: saved && describeTerms(saved),
          proposed: describeTerms(value),
        };
      }
      case 'certificates': {
        const saved = findSavedCertificate(profile, value.name);
        return {
          current: saved && joinDetails(saved.name, describeExpiry(saved)),
          proposed: joinDetails(value.name, value.expiresOn !== null && describeExpiry(value)),
        };
      }
      case 'sites':
        return {
          current: joinDetails(...profile.sites.map(describeSite)),
          proposed: describeSite(value),
        };
      case 'photos':
        return {
          current: t('profile:photoCount', {
            photoCount: profile.photos.length,
            maxCount: MAX_PROFILE_PHOTOS,
          }),
          proposed: value.name,
        };
    }
  }

  function describeMissingInput() {
    if (field !== 'certificates') {
      return t('aiFill:missingTerms');
    }
    const [first, second] = value.ambiguousDates;
    return first && second ? t('aiFill:ambiguousDate', {first, second}) : t('aiFill:missingFile');
  }

  return {
    title: t(`profileField.${field}`),
    ...describeChange(),
    warning: isProposalComplete(proposal) ? undefined : describeMissingInput(),
  };
}
