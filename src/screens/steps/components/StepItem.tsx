import {useTimelineText} from '@seamlane/client/steps';
import {isThreadWritable, type StepKind} from '@seamlane/contract';
import {findCurrentStep, type Step, type Timeline} from '@seamlane/contract/steps';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {Pill} from '../../../components/Pill';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/themeContext';
import {CARD_GAP} from '../../../utils/theme';
import {StepHistory} from './StepHistory';

const STEP_ICONS: Record<StepKind, IconName> = {
  sample: 'tshirt-crew-outline',
  sample_approval: 'stamper',
  bulk_production: 'factory',
  qc: 'magnify',
  shipping: 'truck-outline',
};

const MARKER_SIZE = 28;
const MARKER_OFFSET = 13;

/** The step's disc, and the line down to the next one. */
function StepMarker({step, isCurrent}: {step: Step; isCurrent: boolean}) {
  const {colors} = useTheme();
  const isDone = step.status === 'done';
  const openColors = isCurrent
    ? {fill: colors.primary, icon: colors.onPrimary}
    : {fill: colors.chip, icon: colors.chipLabel};
  const {fill, icon} = isDone ? {fill: colors.success, icon: colors.page} : openColors;

  return (
    <Column gap={0} align="center">
      <View style={[styles.marker, {backgroundColor: fill}]}>
        <Icon name={isDone ? 'check-bold' : STEP_ICONS[step.kind]} size={16} color={icon} />
      </View>
      {step.kind !== 'shipping' && (
        <View style={[styles.line, {backgroundColor: isDone ? colors.success : colors.chip}]} />
      )}
    </Column>
  );
}

interface StepItemProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  timeline: Timeline;
  step: Step;
}

/** One step of the timeline. `children` are its actions. */
export function StepItem({timeline, step, onLayout, children}: StepItemProps) {
  const {t} = useTranslation('labels');
  const {colors} = useTheme();
  const {describeStatus, describePlan} = useTimelineText();
  const isCurrent = isThreadWritable(timeline) && findCurrentStep(timeline) === step;

  return (
    <Row role="listitem" testID={`step-${step.kind}`} align="stretch" onLayout={onLayout}>
      <StepMarker step={step} isCurrent={isCurrent} />
      <Card style={[styles.card, isCurrent && {borderColor: colors.primaryText}]}>
        <Column gap={2}>
          <Row wrap gap={4} justify="space-between">
            <Text role="heading" aria-level={2} variant="strong">
              {t(`step.${step.kind}`)}
            </Text>
            <Pill {...describeStatus(timeline, step)} />
          </Row>
          <Text variant="small" tone="muted">
            {describePlan(step).join('\n')}
          </Text>
        </Column>
        <StepHistory timeline={timeline} step={step} />
        {children}
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    marginTop: MARKER_OFFSET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {flex: 1, width: 2, marginBottom: -MARKER_OFFSET},
  card: {flex: 1, borderRadius: 16, padding: 14, marginBottom: CARD_GAP},
});
