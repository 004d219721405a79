import type {BusinessStatus} from '../vocabulary/codes';

const MAX_HEADING_LENGTH = 60;

/** `status` is undefined for a user who has no business yet. */
export function canSubmitApplication(status: BusinessStatus | undefined): boolean {
  return status === undefined || status === 'draft' || status === 'rejected';
}

/** Splits an agreement at blank lines. A short first line above more text is its section's heading. */
export function splitAgreement(text: string): {heading: string | null; body: string}[] {
  return text.split(/\n\s*\n/).map(section => {
    const [firstLine = '', ...otherLines] = section.split('\n');
    const hasHeading = otherLines.length > 0 && firstLine.length <= MAX_HEADING_LENGTH;
    return hasHeading
      ? {heading: firstLine, body: otherLines.join('\n')}
      : {heading: null, body: section};
  });
}
