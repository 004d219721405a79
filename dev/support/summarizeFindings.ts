import type {Finding} from '@seamlane/contract/ai-fill';

/** Groups the proposed values by profile field. A finding's `source` is the path of its file. */
export function summarizeFindings(findings: (Finding & {source?: string})[]) {
  const selectFindings = field => findings.filter(finding => finding.field === field);
  const selectValues = field => selectFindings(field).map(finding => finding.value);
  return {
    legalName: selectValues('legalName')[0] ?? null,
    city: selectValues('city')[0] ?? null,
    categories: selectValues('categories'),
    services: selectValues('services'),
    workModes: selectValues('workModes'),
    certificates: selectValues('certificates'),
    sites: selectValues('sites'),
    description: Object.fromEntries(
      selectValues('description').map(({language, text}) => [language, text]),
    ),
    photos: selectFindings('photos').map(finding => finding.source),
  };
}
