import {Box, Group, Table, Text} from '@mantine/core';
import {useTimelineText} from '@seamlane/client/steps';
import type {MeasuredValue, SampleRound} from '@seamlane/contract/samples';
import {formatLength, formatTolerance, getMeasurementKey} from '@seamlane/contract/tech-packs';
import {useTranslation} from 'react-i18next';
import {MultilineText} from '../../components/MultilineText';
import {StatusBadge} from './StatusBadge';

const COLUMNS = ['point', 'size', 'target', 'measured', 'result'] as const;

function MeasuredValuesTable({values}: {values: MeasuredValue[]}) {
  const {t} = useTranslation('steps');
  const {describeTolerance} = useTimelineText();
  return (
    <Table.ScrollContainer minWidth={0}>
      <Table
        fz="xs"
        horizontalSpacing={4}
        verticalSpacing={4}
        tabularNums
        aria-label={t('measurements')}>
        <Table.Thead>
          <Table.Tr>
            {COLUMNS.map(column => (
              <Table.Th key={column}>{t(`column.${column}`)}</Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {values.map(value => (
            <Table.Tr key={getMeasurementKey(value.point, value.size)}>
              <Table.Td>{value.point}</Table.Td>
              <Table.Td>{value.size}</Table.Td>
              <Table.Td>{`${formatLength(value.valueCm, 'cm')} ${formatTolerance(value.tolCm, 'cm')}`}</Table.Td>
              <Table.Td fw={700}>{formatLength(value.measuredCm, 'cm')}</Table.Td>
              <Table.Td>
                <StatusBadge {...describeTolerance(value, 'cm')} />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}

export function SampleRoundDetails({round}: {round: SampleRound}) {
  const {t} = useTranslation('steps');
  const {describeAttribution, describeRound, summarizeTolerances} = useTimelineText();
  const {courierNumber, measurements, techPackVersion, decision} = round;

  return (
    <>
      {courierNumber && (
        <Group gap="xs">
          <Text size="sm" c="dimmed">
            {t('courierNumber')}
          </Text>
          <Text size="sm" fw={700}>
            {courierNumber}
          </Text>
        </Group>
      )}
      {measurements.length > 0 && (
        <>
          <Group gap="xs">
            <StatusBadge {...summarizeTolerances(measurements)} />
            <Text size="xs" c="dimmed">
              {t('measuredAgainst', {version: techPackVersion})}
            </Text>
          </Group>
          <MeasuredValuesTable values={measurements} />
        </>
      )}
      {decision && (
        <Box p="sm" bdrs="md" bg="var(--seamlane-raised)">
          <MultilineText fw={600}>{decision.comment || describeRound(round).label}</MultilineText>
          <Text size="xs" c="dimmed">
            {describeAttribution(decision.attribution)}
          </Text>
        </Box>
      )}
    </>
  );
}
