import {useTimelineText} from '@seamlane/client/steps';
import type {MeasuredValue, SampleRound} from '@seamlane/contract/samples';
import {formatLength, getMeasurementKey} from '@seamlane/contract/tech-packs';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, Row} from '../../../components/Layout';
import {Pill} from '../../../components/Pill';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/themeContext';
import {useAppSelector} from '../../../hooks/useStore';
import {Disclosure} from './Disclosure';
import {LabelledValue} from './LabelledValue';
import {TargetLength} from './TargetLength';

export function RoundHeading({round}: {round: SampleRound}) {
  const {t} = useTranslation('steps');
  const {describeRound} = useTimelineText();
  return (
    <Row wrap justify="space-between">
      <Text variant="name">{t('round', {number: round.number})}</Text>
      <Pill {...describeRound(round)} />
    </Row>
  );
}

function MeasuredValueRow({value}: {value: MeasuredValue}) {
  const {t} = useTranslation(['steps', 'labels']);
  const unit = useAppSelector(state => state.settings.lengthUnit);
  const {label, tone} = useTimelineText().describeTolerance(value, unit);
  return (
    <Column gap={0}>
      <Row align="flex-start">
        <Column flex={1}>
          <Text variant="smallStrong">
            {t('measuredValue', {point: value.point, size: value.size})}
          </Text>
        </Column>
        <Text variant="smallStrong">
          {`${formatLength(value.measuredCm, unit)} ${t(`labels:lengthUnit.${unit}`)}`}
        </Text>
      </Row>
      <Row justify="space-between">
        <TargetLength target={value} unit={unit} />
        <Text variant="captionStrong" tone={tone}>
          {label}
        </Text>
      </Row>
    </Column>
  );
}

export function RoundDetails({round}: {round: SampleRound}) {
  const {t} = useTranslation('steps');
  const {colors} = useTheme();
  const {describeAttribution, describeRound, summarizeTolerances} = useTimelineText();
  const {courierNumber, measurements, decision} = round;
  const summary = summarizeTolerances(measurements);

  return (
    <>
      {courierNumber ? <LabelledValue label={t('courierNumber')} value={courierNumber} /> : null}
      {measurements.length > 0 && (
        <Disclosure summary={<Pill icon="tape-measure" {...summary} />}>
          {measurements.map(value => (
            <MeasuredValueRow key={getMeasurementKey(value.point, value.size)} value={value} />
          ))}
        </Disclosure>
      )}
      {decision && (
        <Column gap={2} style={[styles.decision, {backgroundColor: colors.raised}]}>
          <Text variant="smallStrong">{decision.comment || describeRound(round).label}</Text>
          <Text variant="caption" tone="neutral">
            {describeAttribution(decision.attribution)}
          </Text>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({decision: {borderRadius: 12, padding: 10}});
