import {
  findSavedCertificate,
  findSavedWorkMode,
  PROPOSED_FIELDS,
  type Finding,
  type Proposal,
} from '@seamlane/contract/ai-fill';
import type {StoredFile} from '@seamlane/contract/files';
import type {Profile} from '@seamlane/contract/profiles';
import {isEqual, pick, sortBy, uniqBy} from 'es-toolkit';
import {mergeReadings} from './mergeReadings';
import type {DraftFileRow} from './queries';

/** `id` is the finding's index among all of the draft's, so it does not depend on the profile. */
type SourcedFinding = Finding & {id: number; source: StoredFile};

function isAlreadySaved(profile: Profile, {field, value, source}: SourcedFinding): boolean {
  switch (field) {
    case 'legalName':
    case 'city':
      return profile[field] === value;
    case 'description':
      return profile.description[value.language] === value.text;
    case 'categories':
    case 'services':
    case 'sites':
      return profile[field].some(saved => isEqual(saved, value));
    case 'workModes': {
      const saved = findSavedWorkMode(profile, value.kind);
      return (['moq', 'dispatchDays'] as const).every(
        term => value[term] === null || value[term] === saved?.[term],
      );
    }
    case 'certificates': {
      const saved = findSavedCertificate(profile, value.name);
      const statedDates = value.expiresOn ? [value.expiresOn] : value.ambiguousDates;
      return (
        saved !== undefined &&
        (!value.isOriginal || statedDates.some(date => date === saved.expiresOn))
      );
    }
    case 'photos':
      return profile.photos.some(photo => photo.id === source.id);
  }
}

/** All categories form one proposal, which the first of them carries, and so do all services. */
function convertFinding(finding: SourcedFinding, findings: SourcedFinding[]): Proposal[] {
  const {id, field, value, quote, source} = finding;
  if (field === 'categories' || field === 'services') {
    const group = findings.filter(other => other.field === field);
    const evidence = uniqBy(group, other => other.quote).map(other =>
      pick(other, ['quote', 'source']),
    );
    return group[0] === finding
      ? [{id, field, value: group.map(other => other.value), evidence} as Proposal]
      : [];
  }
  const evidence = [{quote, source}];
  if (field === 'certificates') {
    const {isOriginal, ...certificate} = value;
    return [{id, field, value: {...certificate, file: isOriginal ? source : null}, evidence}];
  }
  return [{id, field, value: field === 'photos' ? source : value, evidence} as Proposal];
}

/** Returns what the draft's files state and `profile` does not hold yet. */
export function buildProposals(files: DraftFileRow[], profile: Profile): Proposal[] {
  const readings = files.flatMap(({file, reading}) =>
    reading
      ? {...reading, findings: reading.findings.map(finding => ({...finding, source: file}))}
      : [],
  );
  const newFindings = mergeReadings(readings)
    .findings.map((finding, id) => ({...finding, id}))
    .filter(({field, source}) => field !== 'photos' || source.kind === 'photo')
    .filter(finding => !isAlreadySaved(profile, finding));
  return sortBy(
    newFindings.flatMap(finding => convertFinding(finding, newFindings)),
    [proposal => PROPOSED_FIELDS.indexOf(proposal.field)],
  );
}
