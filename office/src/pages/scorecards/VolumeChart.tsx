import {
  Box,
  Divider,
  Flex,
  Group,
  ScrollArea,
  SegmentedControl,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import {useVolumeSeries} from '@seamlane/client/scorecards';
import {formatQuantity} from '@seamlane/contract';
import type {MonthlyVolume} from '@seamlane/contract/scorecards';
import {useTranslation} from 'react-i18next';

const MAX_BAR_HEIGHT = 96;

export function VolumeChart({months}: {months: MonthlyVolume[]}) {
  const {t} = useTranslation('labels');
  const {measure, measureOptions, selectMeasure, points, total, note} = useVolumeSeries(months);
  const largestValue = Math.max(1, ...points.map(point => point.value));

  return (
    <Stack data-testid="volume" gap="xs">
      <Group gap="sm">
        <Title order={3}>{t('scorecard.monthlyVolume')}</Title>
        <Text c="dimmed" mr="auto">
          {total.text}
        </Text>
        {measureOptions.length > 1 && (
          <SegmentedControl
            aria-label={t('scorecard.monthlyVolume')}
            data={measureOptions}
            value={measure}
            onChange={selectMeasure}
          />
        )}
      </Group>
      <ScrollArea type="auto">
        <Flex component="ul" align="flex-end" m={0} p={0}>
          {points.map(({month, monthName, value, text}) => (
            <Stack
              key={month}
              component="li"
              title={`${monthName}: ${text}`}
              flex={1}
              gap={0}
              ta="center">
              <Text size="xs" fw={700} px={4} pb={2}>
                {value > 0 && formatQuantity(Math.round(value))}
              </Text>
              <Box
                h={(MAX_BAR_HEIGHT * value) / largestValue}
                mx="24%"
                bdrs="6px 6px 0 0"
                bg="var(--mantine-color-anchor)"
              />
              <Divider color="var(--seamlane-divider)" />
              <Text size="xs" c="dimmed" p={4}>
                {monthName}
              </Text>
            </Stack>
          ))}
        </Flex>
      </ScrollArea>
      {note && (
        <Text size="xs" c="dimmed">
          {note}
        </Text>
      )}
    </Stack>
  );
}
