import type {Figure} from '@seamlane/client/scorecards';
import {SCORECARD_SAMPLE_SIZE} from '@seamlane/contract/scorecards';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Column, Divider} from '../../../components/Layout';
import {Text} from '../../../components/Text';

export function FigureRules({figures}: {figures: Figure[]}) {
  const {t} = useTranslation('labels');
  return (
    <Card>
      {figures.map(({key, label, rule}) => (
        <Column key={key} gap={2}>
          <Text variant="name">{label}</Text>
          <Text variant="small" tone="muted">
            {rule}
          </Text>
        </Column>
      ))}
      <Divider />
      <Text variant="small" tone="muted">
        {t('scorecard.sampleSize', {sampleSize: SCORECARD_SAMPLE_SIZE})}
      </Text>
    </Card>
  );
}
