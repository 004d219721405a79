import {useFigures} from '@seamlane/client/scorecards';
import {SCORECARD_MONTHS, type Scorecard} from '@seamlane/contract/scorecards';
import {chunk} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {ScrollBody} from '../../components/ScrollBody';
import {SectionTitle} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {useGetScorecardQuery} from '../../services/insightsApi';
import {CARD_GAP} from '../../utils/theme';
import {Screen} from '../layout/Screen';
import {FigureRules} from './components/FigureRules';
import {FigureCard} from './components/FigureCard';
import {VolumeCard} from './components/VolumeCard';
import {PerformanceSkeleton} from './skeleton';

function ScorecardView({scorecard}: {scorecard: Scorecard}) {
  const {t} = useTranslation(['performance', 'labels']);
  const figures = useFigures(scorecard);
  return (
    <ScrollBody>
      <Text variant="small" tone="muted">
        {t('sharedWithOffice')}
      </Text>
      {chunk(figures, 2).map((pair, index) => (
        <Row key={index} gap={CARD_GAP} align="stretch">
          {pair.map(figure => (
            <FigureCard key={figure.key} figure={figure} />
          ))}
        </Row>
      ))}
      <SectionTitle title={t('labels:scorecard.monthlyVolume')} />
      <VolumeCard months={scorecard.months} />
      <SectionTitle title={t('labels:scorecard.rules')} />
      <FigureRules figures={figures} />
    </ScrollBody>
  );
}

export function PerformanceScreen() {
  const {t} = useTranslation(['common', 'labels']);
  const scorecardQuery = useGetScorecardQuery();
  return (
    <Screen
      title={t('performance')}
      subtitle={t('labels:scorecard.period', {months: SCORECARD_MONTHS})}>
      <QueryView query={scorecardQuery} skeleton={<PerformanceSkeleton />}>
        {scorecard => <ScorecardView scorecard={scorecard} />}
      </QueryView>
    </Screen>
  );
}
