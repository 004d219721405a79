import {Button, Group, Stack, Text, Title} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {useTimelineText} from '@seamlane/client/steps';
import {isThreadWritable} from '@seamlane/contract';
import {findLastDoneStep, type Step, type StepEntry, type Timeline} from '@seamlane/contract/steps';
import {useTranslation} from 'react-i18next';
import {FilePreview} from '../../components/FilePreview';
import {LabelledValue} from '../../components/LabelledValue';
import {MultilineText} from '../../components/MultilineText';
import {SampleDecisionButtons} from './SampleDecisionButtons';
import {SampleRoundDetails} from './SampleRoundDetails';
import {StatusBadge} from './StatusBadge';
import {UndoModal} from './UndoModal';

interface ThreadTimeline {
  threadId: string;
  timeline: Timeline;
}

function HistoryEntry({threadId, timeline, entry}: ThreadTimeline & {entry: StepEntry}) {
  const {t} = useTranslation('steps');
  const {describeAttribution, describeRound} = useTimelineText();
  const round = timeline.sampleRounds.find(({id}) => id === entry.id);

  return (
    <Stack
      gap="xs"
      p="sm"
      bg="var(--mantine-color-body)"
      bdrs="md"
      bd="1px solid var(--seamlane-divider)">
      <Group gap="0 10px" justify="space-between">
        <Group gap="xs">
          <Text size="sm" fw={700} c={entry.type === 'delayed' ? 'warning' : undefined}>
            {round
              ? t('round', {number: round.number})
              : t(`entry.${entry.type}`, {...entry.dateChange})}
          </Text>
          {round && <StatusBadge {...describeRound(round)} />}
        </Group>
        <Text size="xs" c="dimmed">
          {describeAttribution(entry.attribution)}
        </Text>
      </Group>
      {entry.note && <MultilineText>{entry.note}</MultilineText>}
      {entry.photos.length > 0 && (
        <Group gap="xs">
          {entry.photos.map(photo => (
            <FilePreview key={photo.id} file={photo} />
          ))}
        </Group>
      )}
      {round && <SampleRoundDetails round={round} />}
      {round && isThreadWritable(timeline) && (
        <SampleDecisionButtons threadId={threadId} round={round} />
      )}
    </Stack>
  );
}

export function StepDetails({threadId, timeline, step}: ThreadTimeline & {step: Step}) {
  const {t} = useTranslation(['steps', 'labels']);
  const {describePlan, describeShipment, describeStatus} = useTimelineText();
  const [isUndoing, undoModal] = useDisclosure();
  const shipmentDetails = step.kind === 'shipping' && describeShipment(timeline);

  return (
    <Stack gap="xs">
      <div>
        <Group gap="xs" mih={26}>
          <Title order={3}>{t(`labels:step.${step.kind}`)}</Title>
          <StatusBadge {...describeStatus(timeline, step)} />
          {isThreadWritable(timeline) && findLastDoneStep(timeline) === step && (
            <Button variant="subtle" size="compact-sm" ml="auto" onClick={undoModal.open}>
              {t('undo')}
            </Button>
          )}
        </Group>
        <Text size="sm" c="dimmed">
          {describePlan(step).join(' · ')}
        </Text>
      </div>
      {shipmentDetails && (
        <Group gap="8px 32px">
          {shipmentDetails.map(({label, value}) => (
            <LabelledValue key={label} label={label}>
              {value}
            </LabelledValue>
          ))}
        </Group>
      )}
      {step.entries.map(entry => (
        <HistoryEntry key={entry.id} threadId={threadId} timeline={timeline} entry={entry} />
      ))}
      {isUndoing && (
        <UndoModal threadId={threadId} stepKind={step.kind} onClose={undoModal.close} />
      )}
    </Stack>
  );
}
