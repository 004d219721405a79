import {Badge, Box, Group, Stack, Text} from '@mantine/core';
import type {TechPackStatus} from '@seamlane/contract/tech-packs';
import {useTranslation} from 'react-i18next';
import {Attribution} from './Attribution';

export function AcknowledgementList({status: {suppliers, versions}}: {status: TechPackStatus}) {
  const {t} = useTranslation('techPack');
  return (
    <Stack
      role="list"
      aria-label={t('acknowledgements')}
      tabIndex={0}
      gap="sm"
      mah={320}
      style={{overflowY: 'auto'}}>
      {suppliers.map(({threadId, businessName, acknowledgement}) => {
        const isCurrent =
          acknowledgement !== null && acknowledgement.version === versions[0]?.version;
        return (
          <Group key={threadId} role="listitem" justify="space-between" align="flex-start" gap={4}>
            <Box miw={0}>
              <Text size="sm" fw={600}>
                {businessName}
              </Text>
              {isCurrent && (
                <Attribution
                  name={acknowledgement.userName}
                  timestamp={acknowledgement.acknowledgedAt}
                />
              )}
              {acknowledgement && !isCurrent && (
                <Text size="xs" c="dimmed">
                  {t('lastAcknowledged', {version: acknowledgement.version})}
                </Text>
              )}
            </Box>
            <Badge color={isCurrent ? 'success' : 'warning'}>
              {t(isCurrent ? 'acknowledged' : 'notAcknowledged')}
            </Badge>
          </Group>
        );
      })}
    </Stack>
  );
}
