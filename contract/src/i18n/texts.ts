import {mapValues} from 'es-toolkit';
import * as z from 'zod';

export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];
export const languageSchema = z.enum(LANGUAGES);

/** One i18next template in every language. An omitted language is a type error. */
export type LocalizedText = Record<Language, string>;
export type TextCatalog = Record<string, LocalizedText>;

export const textValuesSchema = z.record(z.string(), z.union([z.string(), z.number()]));
/** Interpolation values that travel with a text code. */
export type TextValues = z.infer<typeof textValuesSchema>;

export function defineTexts<const Catalog extends TextCatalog>(catalog: Catalog): Catalog {
  return catalog;
}

/** The value of i18next's `CustomTypeOptions['resources']` for a map of namespaces to catalogs. */
export type ResourceTypes<Namespaces> = {
  [Namespace in keyof Namespaces]: Record<keyof Namespaces[Namespace], string>;
};

/** Converts catalogs keyed by namespace into i18next resources keyed by language. */
export function buildResources(namespaces: Record<string, TextCatalog>) {
  const selectLanguage = (language: Language) =>
    mapValues(namespaces, catalog => mapValues(catalog, text => text[language]));
  return {en: selectLanguage('en'), zh: selectLanguage('zh')};
}

/** Maps a BCP 47 tag such as `zh-Hans-CN` to a supported language. */
export function resolveLanguage(languageTag: string | undefined): Language {
  return languageTag?.toLowerCase().startsWith('zh') ? 'zh' : 'en';
}

/** Returns user-written text in `language`, or in the other language when that one is empty. */
export function selectText(text: LocalizedText, language: Language): string {
  return text[language] || text.en || text.zh;
}
