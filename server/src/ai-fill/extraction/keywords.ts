/** Matches anywhere except between two Latin letters. Unlike `\b`, it also works beside Chinese. */
const WORD_BOUNDARY = '(?:(?<![a-z])|(?![a-z]))';

/**
 * Returns the source of a pattern that matches any of `keywords` as whole words. Each keyword is a
 * regular expression in which a space stands for optional spaces and hyphens, since OCR drops and
 * inserts them.
 */
export function buildKeywordSource(...keywords: string[]): string {
  return `${WORD_BOUNDARY}(?:${keywords.join('|').replaceAll(' ', '[\\s-]{0,3}')})${WORD_BOUNDARY}`;
}

/** Compiles `buildKeywordSource(keywords)` to a case-insensitive pattern. */
export function compileKeywords(...keywords: string[]): RegExp {
  return new RegExp(buildKeywordSource(...keywords), 'iu');
}

/** A match, with the text on either side of it. */
export interface Occurrence {
  text: string;
  index: number;
  before: string;
  after: string;
  groups: Partial<Record<string, string>>;
}

export function findOccurrences(text: string, pattern: RegExp): Occurrence[] {
  return [...text.matchAll(new RegExp(pattern, `${pattern.flags}g`))].map(match => ({
    text: match[0],
    index: match.index,
    before: text.slice(0, match.index),
    after: text.slice(match.index + match[0].length),
    groups: match.groups ?? {},
  }));
}

export function countDistinctMatches(text: string, pattern: RegExp): number {
  return new Set(findOccurrences(text, pattern).map(match => match.text.toLowerCase())).size;
}

/** Replaces each match of `pattern` with spaces, which keeps the indexes of the remaining text. */
export function maskMatches(text: string, pattern: RegExp): string {
  return text.replace(new RegExp(pattern, `${pattern.flags}g`), match => ' '.repeat(match.length));
}

export function hasChinese(text: string): boolean {
  return /\p{Script=Han}/u.test(text);
}
