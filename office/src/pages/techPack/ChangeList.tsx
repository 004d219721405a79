import {Box, Stack, Text} from '@mantine/core';
import {useLanguage} from '@seamlane/client';
import {
  formatTechPackChange,
  groupChangesBySection,
  listTechPackChanges,
  type TechPackContent,
} from '@seamlane/contract/tech-packs';
import {useTranslation} from 'react-i18next';
import {inferUnit} from './measurements/sheet';

/** Lists the changes as suppliers read them. It renders nothing when there are none. */
export function ChangeList({before, after}: {before: TechPackContent; after: TechPackContent}) {
  const {t} = useTranslation('labels');
  const language = useLanguage();
  const changes = listTechPackChanges(before, after, {
    language,
    unit: inferUnit(after.measurements),
  });
  if (changes.length === 0) {
    return null;
  }
  return (
    <Stack
      tabIndex={0}
      gap="xs"
      p="sm"
      mah={280}
      bdrs="md"
      bg="var(--seamlane-raised)"
      style={{overflowY: 'auto'}}>
      {groupChangesBySection(changes).map(group => (
        <Box key={group.section}>
          <Text size="xs" fw={800} tt="uppercase" c="dimmed">
            {t(`techPackSection.${group.section}`)}
          </Text>
          {group.changes.map((change, index) => (
            <Text key={index} size="sm">
              {formatTechPackChange(change, language)}
            </Text>
          ))}
        </Box>
      ))}
    </Stack>
  );
}
