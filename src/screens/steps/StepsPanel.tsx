import {isOfferLive, isThreadWritable, type StepKind} from '@seamlane/contract';
import {findCurrentStep, type Timeline} from '@seamlane/contract/steps';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type LayoutChangeEvent, type ScrollView} from 'react-native';
import {Banner} from '../../components/Banner';
import {QueryView} from '../../components/QueryView';
import {ScrollBody} from '../../components/ScrollBody';
import {useIsOnline} from '../../context/connectivityContext';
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

function StateNotice({timeline}: {timeline: Timeline}) {
  const {t} = useTranslation(['steps', 'errors']);
  const isOnline = useIsOnline();
  if (!isThreadWritable(timeline)) {
    return <Banner tone="neutral" icon="lock-outline" message={t('errors:thread_read_only')} />;
  }
  if (!isOnline) {
    return <Banner tone="warning" icon="wifi-off" message={t('offlineNotice')} />;
  }
  return isOfferLive(timeline.offerState) && <Banner message={t('offerNotice')} />;
}

/** Scrolls once, by the current step's offset in the list, so that it opens where the first step would. */
function useScrollToCurrentStep() {
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  function scrollToStep({nativeEvent}: LayoutChangeEvent) {
    if (!hasScrolled.current) {
      hasScrolled.current = true;
      scrollRef.current?.scrollTo({y: nativeEvent.layout.y, animated: true});
    }
  }
  return {scrollRef, scrollToStep};
}

function TimelineView({threadId, timeline}: {threadId: string; timeline: Timeline}) {
  const {scrollRef, scrollToStep} = useScrollToCurrentStep();
  const [openSheet, setOpenSheet] = useState<{name: StepSheetName; stepKind: StepKind}>();
  const Sheet = openSheet && SHEETS[openSheet.name];
  const sheetStep = timeline.steps.find(step => step.kind === openSheet?.stepKind);
  const isWritable = isThreadWritable(timeline);

  return (
    <>
      <ScrollBody ref={scrollRef}>
        <StateNotice timeline={timeline} />
        {(isWritable || timeline.shipment) && <ForecastCard timeline={timeline} />}
        <View role="list">
          {timeline.steps.map(step => (
            <StepItem
              key={step.kind}
              timeline={timeline}
              step={step}
              onLayout={step === findCurrentStep(timeline) ? scrollToStep : undefined}>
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
