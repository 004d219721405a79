import {isOfferLive, isThreadWritable, type StepKind} from '@seamlane/contract';
import type {Timeline} from '@seamlane/contract/steps';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../components/Banner';
import {OfflineNotice} from '../../components/OfflineNotice';
import {QueryView} from '../../components/QueryView';
import {ScrollBody} from '../../components/ScrollBody';
import {useGetTimelineQuery} from '../../services/stepsApi';
import {DelaySheet} from './components/DelaySheet';
import {ForecastCard} from './components/ForecastCard';
import {PhotosSheet} from './components/PhotosSheet';
import {SampleSheet} from './components/SampleSheet';
import {ShipmentSheet} from './components/ShipmentSheet';
import {StepActions} from './components/StepActions';
import {StepItem} from './components/StepItem';
import type {StepSheetName} from './components/stepSheet';
import {UndoSheet} from './components/UndoSheet';
import {StepsSkeleton} from './skeleton';

const SHEETS = {
  sample: SampleSheet,
  shipping: ShipmentSheet,
  delay: DelaySheet,
  photos: PhotosSheet,
  undo: UndoSheet,
};

function TimelineView({threadId, timeline}: {threadId: string; timeline: Timeline}) {
  const {t} = useTranslation(['steps', 'errors']);
  const [openSheet, setOpenSheet] = useState<{name: StepSheetName; stepKind: StepKind}>();
  const Sheet = openSheet && SHEETS[openSheet.name];
  const sheetStep = timeline.steps.find(step => step.kind === openSheet?.stepKind);
  const isWritable = isThreadWritable(timeline);

  return (
    <>
      <ScrollBody>
        {isOfferLive(timeline.offerState) && <Banner message={t('offerNotice')} />}
        {isWritable ? (
          <OfflineNotice />
        ) : (
          <Banner tone="neutral" icon="lock-outline" message={t('errors:thread_read_only')} />
        )}
        {(isWritable || timeline.shipment) && <ForecastCard timeline={timeline} />}
        <View role="list">
          {timeline.steps.map(step => (
            <StepItem key={step.kind} timeline={timeline} step={step}>
              {isWritable && (
                <StepActions
                  threadId={threadId}
                  timeline={timeline}
                  step={step}
                  onOpenSheet={name => setOpenSheet({name, stepKind: step.kind})}
                />
              )}
            </StepItem>
          ))}
        </View>
      </ScrollBody>
      {Sheet && sheetStep && (
        <Sheet
          threadId={threadId}
          timeline={timeline}
          step={sheetStep}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}

export function StepsPanel({threadId}: {threadId: string}) {
  return (
    <QueryView query={useGetTimelineQuery({params: {threadId}})} skeleton={<StepsSkeleton />}>
      {timeline => <TimelineView key={threadId} threadId={threadId} timeline={timeline} />}
    </QueryView>
  );
}
