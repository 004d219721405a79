import {DOCUMENT_KINDS, type DocumentKind, type Finding} from '@seamlane/contract/ai-fill';
import {groupBy, isNotNil, maxBy, sortBy} from 'es-toolkit';

/** Findings with the same key compete for one proposal. */
function getProposalKey({field, value}: Finding, index: number): string {
  switch (field) {
    case 'legalName':
    case 'city':
      return field;
    case 'description':
      return `${field}:${value.language}`;
    case 'categories':
    case 'services':
      return `${field}:${value}`;
    case 'workModes':
      return `${field}:${value.kind}`;
    case 'certificates':
      return `${field}:${value.name}`;
    case 'sites':
      return `${field}:${value.name}:${value.city}`;
    case 'photos':
      return `${field}:${index}`;
  }
}

/** Ranks a work mode by how many terms it states, and a certificate above a mention or an older issue. */
function getPrecedence({field, value}: Finding): number {
  if (field === 'workModes') {
    return [value.moq, value.dispatchDays].filter(isNotNil).length;
  }
  if (field === 'certificates') {
    return value.isOriginal
      ? new Date(value.expiresOn ?? value.ambiguousDates[0] ?? 0).getTime()
      : -1;
  }
  return 0;
}

/** Keeps one finding per proposal. Of equal findings, the first from the most authoritative document wins. */
export function mergeReadings<Item extends Finding>(
  readings: {documentKind: DocumentKind; findings: Item[]}[],
) {
  const rankedReadings = sortBy(readings, [
    reading => DOCUMENT_KINDS.indexOf(reading.documentKind),
  ]);
  const groups = groupBy(
    rankedReadings.flatMap(reading => reading.findings),
    getProposalKey,
  );
  return {
    documentKind: rankedReadings[0]?.documentKind ?? 'other',
    findings: Object.values(groups)
      .map(group => maxBy(group, getPrecedence))
      .filter(isNotNil),
  };
}
