import {TextInput} from '@mantine/core';
import {useDebouncedCallback} from '@mantine/hooks';
import {IconSearch} from '@tabler/icons-react';
import {useState} from 'react';
import {useListParams} from './useListParams';

const DEBOUNCE_MS = 250;

/** Edits the URL's `search` parameter. */
export function SearchInput({placeholder}: {placeholder: string}) {
  const {params, updateParams} = useListParams();
  const [typedText, setTypedText] = useState<string | null>(null);
  const updateSearch = useDebouncedCallback(
    (text: string) => updateParams({search: text.trim()}),
    DEBOUNCE_MS,
  );

  return (
    <TextInput
      type="search"
      aria-label={placeholder}
      placeholder={placeholder}
      leftSection={<IconSearch aria-hidden size={16} />}
      maxLength={100}
      flex="1 1 220px"
      value={typedText ?? params.search ?? ''}
      onChange={event => {
        setTypedText(event.target.value);
        updateSearch(event.target.value);
      }}
      onBlur={() => {
        updateSearch.flush();
        setTypedText(null);
      }}
    />
  );
}
