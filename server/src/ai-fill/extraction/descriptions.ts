import type {Finding} from '@seamlane/contract/ai-fill';
import {MAX_DESCRIPTION_LENGTH} from '@seamlane/contract/profiles';
import {takeWhile} from 'es-toolkit';
import {ABOUT_HEADINGS, isHeading, isListItem, joinLines, type DocumentText} from './documentText';
import {buildKeywordSource, compileKeywords, hasChinese} from './keywords';
import {findTerms} from './terms';

const MIN_LENGTHS = {zh: 15, en: 40};

const ABOUT_HEADING = new RegExp(
  `^(?:\\P{L}{0,6}${buildKeywordSource(...ABOUT_HEADINGS)}){1,2}(?:\\P{L}{0,3}$| ?[:：] ?)`,
  'iu',
);
const INTRODUCTION = compileKeywords(
  '(成立|创立|创建|始建|创办)于|年(建厂|成立|创立)|是一家|专业从事|深耕',
  'for (over |more than )?\\w{1,8} (years|decades|generations)|years of experience',
  '(founded|established) in|since \\d{4}|we are an?',
  'is an? [^.]{0,60}(manufacturer|factory|supplier|mill|maker|wholesaler)',
);
const PUNCTUATION = /[，。,]|[a-z]{2}\./;

function isProse(paragraph: string): boolean {
  return (
    !isHeading(paragraph) &&
    !isListItem(paragraph) &&
    (PUNCTUATION.test(paragraph) ||
      paragraph.length >= MIN_LENGTHS[hasChinese(paragraph) ? 'zh' : 'en'])
  );
}

/** Returns the paragraphs of the introduction that starts at `index`, if one does. */
function takeIntroduction(paragraphs: string[], index: number): string[] {
  const [first = '', ...rest] = paragraphs.slice(index);
  const followingProse = () =>
    takeWhile(
      rest,
      (paragraph, offset) =>
        isProse(paragraph) && (offset === 0 || findTerms(paragraph, 0).length === 0),
    );
  if (ABOUT_HEADING.test(first)) {
    return [first.replace(ABOUT_HEADING, ''), ...followingProse()].filter(
      paragraph => paragraph !== '',
    );
  }
  if (INTRODUCTION.test(first) && isProse(first)) {
    return /[。.]$/.test(first) ? [first] : [first, ...followingProse()];
  }
  return [];
}

/** Finds the supplier's introduction in each language. Text under a heading comes first. */
export function extractDescriptions({paragraphs}: DocumentText): Finding<'description'>[] {
  const indexes = [...paragraphs.keys()];
  const headingIndexes = indexes.filter(index => ABOUT_HEADING.test(paragraphs[index] ?? ''));

  return [...headingIndexes, ...indexes].flatMap(index => {
    const introduction = takeIntroduction(paragraphs, index);
    return (['zh', 'en'] as const).flatMap(language => {
      const text = introduction
        .filter(paragraph => hasChinese(paragraph) === (language === 'zh'))
        .reduce(joinLines, '')
        .trim()
        .slice(0, MAX_DESCRIPTION_LENGTH);
      return text.length >= MIN_LENGTHS[language] && PUNCTUATION.test(text)
        ? {field: 'description' as const, value: {language, text}, quote: text}
        : [];
    });
  });
}
