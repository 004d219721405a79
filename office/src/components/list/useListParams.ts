import {useSearchParams} from 'react-router';

/** A list's filters, sorting and cursor, held in the URL's query string. */
export function useListParams() {
  const [searchParams, setSearchParams] = useSearchParams();

  /** Returns to the first page with `changes` applied. A null or empty value removes its parameter. */
  function updateParams(changes: Record<string, string | null>) {
    const current = Object.fromEntries(new URLSearchParams(window.location.search));
    const entries = Object.entries<string | null>({...current, cursor: null, ...changes});
    setSearchParams(
      entries.filter((entry): entry is [string, string] => Boolean(entry[1])),
      {replace: true},
    );
  }

  const params: Partial<Record<string, string>> = Object.fromEntries(searchParams);
  return {params, updateParams};
}
