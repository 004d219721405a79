import {Button, Paper, SimpleGrid, Stack, Text} from '@mantine/core';
import {useFigures, type Figure} from '@seamlane/client/scorecards';
import {
  SCORECARD_MONTHS,
  SCORECARD_SAMPLE_SIZE,
  scorecardRoutes,
  type Scorecard,
} from '@seamlane/contract/scorecards';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {useRouteQuery} from '../../api/hooks';
import {Section} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {VolumeChart} from './VolumeChart';

function FigureTile({figure: {key, label, value, basis, hasData}}: {figure: Figure}) {
  return (
    <Paper data-testid={`figure-${key}`} bg="var(--seamlane-page)" p="sm">
      <Text size="xs" fw={700} c="dimmed">
        {label}
      </Text>
      <Text fz={hasData ? 24 : 16} lh="38px" fw={800} c={hasData ? undefined : 'dimmed'}>
        {value}
      </Text>
      <Text size="xs" c="dimmed">
        {basis}
      </Text>
    </Paper>
  );
}

function FigureRules({figures}: {figures: Figure[]}) {
  const {t} = useTranslation('labels');
  return (
    <details>
      <Text component="summary" size="sm" fw={600} c="primary" style={{cursor: 'pointer'}}>
        {t('scorecard.rules')}
      </Text>
      <SimpleGrid component="dl" cols={{base: 1, sm: 3}} my="sm">
        {figures.map(({key, label, rule}) => (
          <div key={key}>
            <Text component="dt" size="sm" fw={700}>
              {label}
            </Text>
            <Text component="dd" size="sm" c="dimmed">
              {rule}
            </Text>
          </div>
        ))}
      </SimpleGrid>
      <Text size="sm" c="dimmed">
        {t('scorecard.sampleSize', {sampleSize: SCORECARD_SAMPLE_SIZE})}
      </Text>
    </details>
  );
}

function ScorecardView({scorecard}: {scorecard: Scorecard}) {
  const figures = useFigures(scorecard);
  const hasVolume = scorecard.months.some(month => month.orderCount > 0);
  return (
    <Stack>
      <SimpleGrid cols={{base: 2, sm: 3, lg: 6}} spacing="xs">
        {figures.map(figure => (
          <FigureTile key={figure.key} figure={figure} />
        ))}
      </SimpleGrid>
      {hasVolume && <VolumeChart months={scorecard.months} />}
      <FigureRules figures={figures} />
    </Stack>
  );
}

export function ScorecardSection({businessId}: {businessId: string}) {
  const {t} = useTranslation('scorecard');
  const query = useRouteQuery(scorecardRoutes.getSupplierScorecard, {params: {businessId}});
  return (
    <Section
      title={t('title')}
      description={t('description', {months: SCORECARD_MONTHS})}
      actions={
        <Button
          variant="subtle"
          size="compact-sm"
          component={Link}
          to={`/orders?businessId=${businessId}`}>
          {t('viewOrders')}
        </Button>
      }>
      <QueryView query={query}>{scorecard => <ScorecardView scorecard={scorecard} />}</QueryView>
    </Section>
  );
}
