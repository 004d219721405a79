import * as z from 'zod';
import {addIssue} from './issues';

export const idSchema = z.uuid().toLowerCase();

/** PostgreSQL `text` and `jsonb` reject NUL and unpaired surrogates. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Trimmed text of at most `maxLength` characters, which may be empty. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .superRefine((text, context) => {
      if (UNSTORABLE_CHARACTER.test(text)) {
        addIssue(context, {code: 'invalid_characters'});
      }
    });
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1);
}

/** Extends `schema` to parse an omitted, null or blank input as `null`. */
export function allowBlank<Output, Input>(schema: z.ZodType<Output, Input>) {
  return z
    .preprocess(
      (input: Input | string | null) =>
        typeof input === 'string' && input.trim() === '' ? null : input,
      schema.nullable(),
    )
    .default(null);
}

/** Folds full-width digits, letters and punctuation from a Chinese IME to ASCII, and trims. */
export function normalizeTypedText(text: string): string {
  return text.normalize('NFKC').replaceAll('。', '.').trim();
}

export const emailSchema = z
  .string()
  .max(254)
  .transform((input, context) => {
    const email = normalizeTypedText(input).toLowerCase();
    if (!z.regexes.email.test(email)) {
      return addIssue(context, {code: email === '' ? 'required' : 'invalid_email'});
    }
    return email;
  });

export const searchTermSchema = createTextSchema(100).default('');
