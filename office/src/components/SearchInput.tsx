import {TextInput, type TextInputProps} from '@mantine/core';
import {useDebouncedCallback} from '@mantine/hooks';
import {IconSearch} from '@tabler/icons-react';
import {useState, type KeyboardEvent} from 'react';

export const SEARCH_DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 100;

interface SearchInputProps extends TextInputProps {
  placeholder: string;
  /** The search that is applied, shown unless the user is typing. */
  value: string;
  /** Called with the trimmed text once typing pauses. */
  onSearch: (search: string) => void;
}

export function SearchInput({value, onSearch, ...inputProps}: SearchInputProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const applySearch = useDebouncedCallback(onSearch, SEARCH_DEBOUNCE_MS);

  /** Enter would otherwise submit a surrounding form. */
  function searchOnEnter(event: KeyboardEvent) {
    if (event.key === 'Enter' && !event.nativeEvent.isComposing) {
      event.preventDefault();
      applySearch.flush();
    }
  }

  return (
    <TextInput
      type="search"
      aria-label={inputProps.label ? undefined : inputProps.placeholder}
      leftSection={<IconSearch aria-hidden size={16} />}
      maxLength={MAX_SEARCH_LENGTH}
      value={typedText ?? value}
      onChange={event => {
        setTypedText(event.target.value);
        applySearch(event.target.value.trim());
      }}
      onKeyDown={searchOnEnter}
      onBlur={() => {
        applySearch.flush();
        setTypedText(null);
      }}
      {...inputProps}
    />
  );
}
