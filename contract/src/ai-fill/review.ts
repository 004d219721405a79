import {isEqual, pickBy, union} from 'es-toolkit';
import type {Profile, ProfileChanges} from '../profiles/schemas';
import type {Proposal} from './schemas';

/** Returns whether `proposal` has everything that the profile requires. The owner must edit one that does not. */
export function isProposalComplete({field, value}: Proposal): boolean {
  if (field === 'workModes') {
    return value.moq !== null && value.dispatchDays !== null;
  }
  return field !== 'certificates' || (value.file !== null && value.ambiguousDates.length === 0);
}

export function findSavedCertificate({certificates}: Profile, name: string) {
  return certificates.find(certificate => certificate.name.toLowerCase() === name.toLowerCase());
}

export function findSavedWorkMode({workModes}: Profile, kind: string) {
  return workModes.find(workMode => workMode.kind === kind);
}

/** Puts `newItem` in the place of `replacedItem`, or at the end when there is none. */
function upsertItem<Item>(items: Item[], newItem: Item, replacedItem: Item | undefined): Item[] {
  return replacedItem
    ? items.map(item => (item === replacedItem ? newItem : item))
    : [...items, newItem];
}

function applyWorkMode(
  profile: Profile,
  {kind, moq, dispatchDays}: Proposal<'workModes'>['value'],
) {
  return moq === null || dispatchDays === null
    ? profile.workModes
    : upsertItem(profile.workModes, {kind, moq, dispatchDays}, findSavedWorkMode(profile, kind));
}

function applyCertificate(
  profile: Profile,
  {name, file, expiresOn}: Proposal<'certificates'>['value'],
) {
  return file === null
    ? profile.certificates
    : upsertItem(
        profile.certificates,
        {name, file, expiresOn},
        findSavedCertificate(profile, name),
      );
}

function applyProposal(profile: Profile, {field, value}: Proposal): Profile {
  switch (field) {
    case 'legalName':
    case 'city':
      return {...profile, [field]: value};
    case 'description':
      return {...profile, description: {...profile.description, [value.language]: value.text}};
    case 'categories':
      return {...profile, categories: union(profile.categories, value)};
    case 'services':
      return {...profile, services: union(profile.services, value)};
    case 'workModes':
      return {...profile, workModes: applyWorkMode(profile, value)};
    case 'certificates':
      return {...profile, certificates: applyCertificate(profile, value)};
    case 'sites':
      return {...profile, sites: [...profile.sites.filter(site => !isEqual(site, value)), value]};
    case 'photos':
      return {...profile, photos: [...profile.photos.filter(({id}) => id !== value.id), value]};
  }
}

/** Returns the fields of `profile` that `acceptedProposals` change, as the body of a profile update. */
export function buildProfileChanges(
  profile: Profile,
  acceptedProposals: Proposal[],
): ProfileChanges {
  const {language, ...updatedProfile} = acceptedProposals.reduce(applyProposal, profile);
  return pickBy(updatedProfile, (value, name) => !isEqual(value, profile[name]));
}
