import {useTimelineText} from '@seamlane/client/steps';
import type {Step, StepEntry, Timeline} from '@seamlane/contract/steps';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {PhotoStrip} from '../../../components/files/PhotoStrip';
import {Column, Divider} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {Disclosure} from './Disclosure';
import {LabelledValue} from './LabelledValue';
import {RoundDetails, RoundHeading} from './SampleRound';

function HistoryEntry({timeline, entry}: {timeline: Timeline; entry: StepEntry}) {
  const {t} = useTranslation('steps');
  const {describeAttribution} = useTimelineText();
  const round = timeline.sampleRounds.find(({id}) => id === entry.id);

  return (
    <Column gap={8}>
      <Column gap={2}>
        {round ? (
          <RoundHeading round={round} />
        ) : (
          <Text variant="smallStrong" tone={entry.type === 'delayed' ? 'warning' : 'text'}>
            {t(`entry.${entry.type}`, {...entry.dateChange})}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {describeAttribution(entry.attribution)}
        </Text>
      </Column>
      {entry.note ? <Text variant="small">{entry.note}</Text> : null}
      {entry.photos.length > 0 && <PhotoStrip photos={entry.photos} size={58} />}
      {round && <RoundDetails round={round} />}
    </Column>
  );
}

/** A done step shows who marked it, and collapses the rest so that the current step stays in view. */
export function StepHistory({timeline, step}: {timeline: Timeline; step: Step}) {
  const {t} = useTranslation('steps');
  const {describeAttribution, describeShipment} = useTimelineText();
  const completion = step.entries.findLast(entry => entry.type === 'done');
  const entryList = step.entries.map(entry => (
    <Fragment key={entry.id}>
      <Divider />
      <HistoryEntry timeline={timeline} entry={entry} />
    </Fragment>
  ));

  const isAwaitingApproval =
    step.kind === 'sample' && timeline.sampleRounds.at(-1)?.status === 'submitted';
  if (step.status !== 'done' || !completion || isAwaitingApproval) {
    return entryList;
  }
  const summary =
    step.kind === 'sample'
      ? t('sampleRounds', {total: timeline.sampleRounds.length})
      : t('history');
  return (
    <>
      <Text variant="caption">{describeAttribution(completion.attribution)}</Text>
      {step.kind === 'shipping' &&
        describeShipment(timeline)?.map(detail => <LabelledValue key={detail.label} {...detail} />)}
      {(step.kind === 'sample' || step.entries.length > 1) && (
        <Disclosure
          summary={
            <Text variant="smallStrong" tone="primary">
              {summary}
            </Text>
          }>
          {entryList}
        </Disclosure>
      )}
    </>
  );
}
