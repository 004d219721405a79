import {Text} from '@mantine/core';
import {joinDetails, useLanguage} from '@seamlane/client';
import {formatTimestamp} from '@seamlane/contract';

export function Attribution({name, timestamp}: {name: string | null; timestamp: string}) {
  const language = useLanguage();
  return (
    <Text size="xs" c="dimmed">
      {joinDetails(name, formatTimestamp(timestamp, language))}
    </Text>
  );
}
