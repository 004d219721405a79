import {Text} from '@mantine/core';
import {useLanguage} from '@seamlane/client';
import {formatTimestamp} from '@seamlane/contract';
import {compact} from 'es-toolkit';

export function Attribution({name, timestamp}: {name: string | null; timestamp: string}) {
  const language = useLanguage();
  return (
    <Text size="xs" c="dimmed">
      {compact([name, formatTimestamp(timestamp, language)]).join(' · ')}
    </Text>
  );
}
