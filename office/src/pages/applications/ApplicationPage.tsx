import {Anchor, Button, Grid} from '@mantine/core';
import {applicationRoutes, type ApplicationSummary} from '@seamlane/contract/applications';
import {useTranslation} from 'react-i18next';
import {Link, useParams} from 'react-router';
import {useRouteQuery} from '../../api/hooks';
import {LabelledValue} from '../../components/LabelledValue';
import {Page, Section} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {useCountryName} from '../../components/useCountryName';
import {BusinessStatusBadge} from './BusinessStatusBadge';
import {BusinessTypeBadges} from './BusinessTypeBadges';
import {ReviewActions} from './ReviewActions';
import {SubmissionHistory} from './SubmissionHistory';

function BusinessDetails({application}: {application: ApplicationSummary}) {
  const {t} = useTranslation('applications');
  const getCountryName = useCountryName();
  const {types, city, country, ownerName, ownerEmail} = application;
  return (
    <Section title={t('business')}>
      <LabelledValue label={t('types')}>
        <BusinessTypeBadges types={types} />
      </LabelledValue>
      <LabelledValue label={t('location')}>{`${city} · ${getCountryName(country)}`}</LabelledValue>
      {ownerEmail !== null && (
        <LabelledValue label={t('contact')}>
          {ownerName}
          <Anchor inherit href={`mailto:${ownerEmail}`}>
            {ownerEmail}
          </Anchor>
        </LabelledValue>
      )}
    </Section>
  );
}

export function ApplicationPage() {
  const {t} = useTranslation('applications');
  const {businessId = ''} = useParams();
  const query = useRouteQuery(applicationRoutes.getOfficeApplication, {params: {businessId}});

  return (
    <QueryView query={query}>
      {application => (
        <Page
          title={application.name}
          description={<BusinessStatusBadge status={application.status} />}
          actions={
            <>
              <Button component={Link} to={`/suppliers/${businessId}`} variant="default">
                {t('viewProfile')}
              </Button>
              <ReviewActions application={application} />
            </>
          }>
          <Grid>
            <Grid.Col span={{base: 12, md: 5}}>
              <BusinessDetails application={application} />
            </Grid.Col>
            <Grid.Col span={{base: 12, md: 7}}>
              <SubmissionHistory submissions={application.submissions} />
            </Grid.Col>
          </Grid>
        </Page>
      )}
    </QueryView>
  );
}
