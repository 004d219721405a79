import {
  createI18n,
  sharedTexts,
  type CodedError,
  type LabelKey,
  type Language,
  type TextCatalog,
  type TextValues,
} from '@seamlane/contract';

export type Translator<Key extends string> = (
  language: Language,
  key: Key,
  values?: TextValues,
) => string;

/** i18next selects `<key>_one` or `<key>_other` by the `count` value. */
type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

/** Returns a function that renders the texts of `catalog`, for mail, PDFs and pages. */
export function createTranslator<Catalog extends TextCatalog>(
  catalog: Catalog,
): Translator<(keyof Catalog | WithoutPluralSuffix<keyof Catalog>) & string> {
  const i18n = createI18n({common: catalog, labels: sharedTexts.labels}, 'en');
  return (language, key: string, values) => i18n.t(key, {...values, lng: language});
}

export const translateLabel: Translator<LabelKey> = createTranslator(sharedTexts.labels);

const translateErrorCode = createTranslator(sharedTexts.errors);

export function translateError(language: Language, {code, values}: CodedError): string {
  return translateErrorCode(language, code, values);
}
