import {createRequire} from 'node:module';
import {memoize} from 'es-toolkit';
import {openSync, type Font} from 'fontkit';

interface FontRun {
  font: Font;
  text: string;
}

interface FontFamily {
  packageName: string;
  fileName: string;
  hasBold: boolean;
}

/** pdfkit has no font fallback, so each grapheme is set in the first family that covers it. */
const FAMILIES = [
  {packageName: 'inter', fileName: 'Inter', hasBold: true},
  // Also covers traditional Chinese and Japanese.
  {packageName: 'noto-sans-sc', fileName: 'NotoSansSC', hasBold: true},
  {packageName: 'noto-emoji', fileName: 'NotoEmoji', hasBold: true},
  {packageName: 'noto-sans-thai', fileName: 'NotoSansThai', hasBold: true},
  {packageName: 'noto-sans-khmer', fileName: 'NotoSansKhmer', hasBold: true},
  {packageName: 'noto-sans-bengali', fileName: 'NotoSansBengali', hasBold: true},
  {packageName: 'noto-sans-devanagari', fileName: 'NotoSansDevanagari', hasBold: true},
  {packageName: 'noto-sans-symbols', fileName: 'NotoSansSymbols', hasBold: true},
  {packageName: 'noto-sans-symbols-2', fileName: 'NotoSansSymbols2', hasBold: false},
  {packageName: 'noto-sans-math', fileName: 'NotoSansMath', hasBold: false},
  {packageName: 'noto-sans-kr', fileName: 'NotoSansKR', hasBold: true},
] as const;

/** Printed in place of a grapheme that no family covers. */
export const MISSING_MARK = '⍰';
/** A character with its marks and joined emoji. `Intl.Segmenter` would double the time of a large PDF. */
const GRAPHEME = /.(?:\p{Mark}|\p{Emoji_Modifier}|\u200d.)*/gsu;
/** Joiners, variation selectors, soft hyphens and direction marks need no glyph. */
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
/** Lines are laid out from left to right, which would reverse the words of these scripts. */
const RIGHT_TO_LEFT_CHARACTER = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

const {resolve: resolveModule} = createRequire(import.meta.url);

/** A font is read when a text first needs it, and stays parsed for the life of the process. */
const loadFontFile = memoize((specifier: string) => openSync(resolveModule(specifier)) as Font);

function loadFont({packageName, fileName, hasBold}: FontFamily, isBold = false): Font {
  const weight = isBold && hasBold ? '700Bold' : '400Regular';
  return loadFontFile(`@expo-google-fonts/${packageName}/${weight}/${fileName}_${weight}.ttf`);
}

const findFamily = memoize((grapheme: string) => {
  if (RIGHT_TO_LEFT_CHARACTER.test(grapheme)) {
    return undefined;
  }
  const characters = [...grapheme.replace(INVISIBLE_CHARACTERS, '')];
  return FAMILIES.find(family =>
    characters.every(character =>
      loadFont(family).hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    ),
  );
});

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}

/** Composes accents, collapses whitespace and marks the graphemes that no font covers. */
export function toPrintableText(text: string): string {
  return splitGraphemes(text.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' '))
    .map(grapheme => (findFamily(grapheme) ? grapheme : MISSING_MARK))
    .join('');
}

/** Splits a result of `toPrintableText` into runs of one font. */
export function splitFontRuns(printableText: string, isBold?: boolean): FontRun[] {
  const runs: {family: FontFamily; text: string}[] = [];
  for (const grapheme of splitGraphemes(printableText)) {
    const family = findFamily(grapheme) ?? FAMILIES[0];
    const lastRun = runs.at(-1);
    if (lastRun?.family === family) {
      lastRun.text += grapheme;
    } else {
      runs.push({family, text: grapheme});
    }
  }
  return runs.map(({family, text}) => ({font: loadFont(family, isBold), text}));
}

export function hasMissingCharacters(text: string): boolean {
  return [...new Set(text)].some(character => toPrintableText(character) === MISSING_MARK);
}
