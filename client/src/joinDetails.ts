import {compact} from 'es-toolkit';

/** Joins the non-empty `parts` into one line, such as `SL-1001 · Custom`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return compact(parts).join(' · ');
}
