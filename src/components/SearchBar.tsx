import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './Button';
import {Input} from './form/Input';
import {Icon} from './Icon';

const DEBOUNCE_MS = 250;

/** Holds its own text, and calls `onSearch` with the trimmed term once typing pauses. */
export function SearchBar({
  placeholder,
  onSearch,
  autoFocus,
}: {
  placeholder: string;
  onSearch: (term: string) => void;
  autoFocus?: boolean;
}) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const reportTerm = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => reportTerm(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Input
      isCompact
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={text}
      onChangeText={setText}
      maxLength={100}
      autoFocus={autoFocus}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon name="magnify" />}
      trailing={
        text !== '' && (
          <IconButton icon="close-circle" label={t('clear')} onPress={() => setText('')} />
        )
      }
    />
  );
}
