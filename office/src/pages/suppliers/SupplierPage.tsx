import {Button, Grid, Group, Stack} from '@mantine/core';
import {profileRoutes, type Supplier} from '@seamlane/contract/profiles';
import {useTranslation} from 'react-i18next';
import {Link, useParams} from 'react-router';
import {useRouteQuery} from '../../api/hooks';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {useCountryName} from '../../components/useCountryName';
import {BusinessStatusBadge} from '../applications/BusinessStatusBadge';
import {BusinessTypeBadges} from '../applications/BusinessTypeBadges';
import {ScorecardSection} from '../scorecards/ScorecardSection';
import {
  AboutSection,
  CertificatesSection,
  ContactSection,
  SitesSection,
  WorkModesSection,
} from './profileSections';

function SupplierView({supplier}: {supplier: Supplier}) {
  const {t} = useTranslation('suppliers');
  const {id, name, status, profile} = supplier;
  const getCountryName = useCountryName();

  return (
    <Page
      title={name}
      description={
        <Group gap="xs">
          <BusinessStatusBadge status={status} />
          <BusinessTypeBadges types={profile.types} />
          {`${profile.city} · ${getCountryName(profile.country)}`}
        </Group>
      }
      actions={
        supplier.hasApplication && (
          <Button variant="default" component={Link} to={`/applications/${id}`}>
            {t('application')}
          </Button>
        )
      }>
      {(status === 'approved' || status === 'closed') && <ScorecardSection businessId={id} />}
      <Grid>
        <Grid.Col span={{base: 12, md: 8}}>
          <Stack>
            <AboutSection profile={profile} />
            <WorkModesSection profile={profile} />
            <CertificatesSection supplier={supplier} />
          </Stack>
        </Grid.Col>
        <Grid.Col span={{base: 12, md: 4}}>
          <Stack>
            <ContactSection supplier={supplier} />
            <SitesSection profile={profile} />
          </Stack>
        </Grid.Col>
      </Grid>
    </Page>
  );
}

export function SupplierPage() {
  const {businessId = ''} = useParams();
  const supplierQuery = useRouteQuery(profileRoutes.getSupplier, {params: {businessId}});
  return (
    <QueryView query={supplierQuery}>{supplier => <SupplierView supplier={supplier} />}</QueryView>
  );
}
