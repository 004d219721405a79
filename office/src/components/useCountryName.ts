import {useLanguage} from '@seamlane/client';
import {useMemo} from 'react';

/** Returns a function that names an ISO 3166-1 code in the reader's language. An empty code stays empty. */
export function useCountryName(): (code: string) => string {
  const language = useLanguage();
  return useMemo(() => {
    const displayNames = new Intl.DisplayNames(language, {type: 'region'});
    return code => code && (displayNames.of(code) ?? code);
  }, [language]);
}
