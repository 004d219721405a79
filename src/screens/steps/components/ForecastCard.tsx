import {useLanguage} from '@seamlane/client';
import {useTimelineText} from '@seamlane/client/steps';
import {formatCalendarDate} from '@seamlane/contract';
import {listOpenSteps, type Timeline} from '@seamlane/contract/steps';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Layout';
import {Pill} from '../../../components/Pill';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';

export function ForecastCard({timeline}: {timeline: Timeline}) {
  const {t} = useTranslation('steps');
  const language = useLanguage();
  const {describeForecast} = useTimelineText();
  const total = timeline.steps.length;
  const done = total - listOpenSteps(timeline).length;
  const progressLabel = t('progress', {done, total});

  return (
    <Card>
      <Column gap={4}>
        <Text variant="label" tone="muted">
          {t(timeline.shipment ? 'shipDate' : 'projectedShipDate')}
        </Text>
        <Row wrap justify="space-between">
          <Text variant="section">{formatCalendarDate(timeline.projectedShipDate, language)}</Text>
          <Pill {...describeForecast(timeline)} />
        </Row>
      </Column>
      <Column gap={6}>
        <ProgressBar fraction={done / total} label={progressLabel} />
        <Row justify="space-between">
          <Text variant="caption" tone="muted">
            {progressLabel}
          </Text>
          <Text variant="caption" tone="muted">
            {t('dueOn', {date: timeline.dueDate})}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}
