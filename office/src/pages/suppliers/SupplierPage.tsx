import {Badge, Button, Grid, Group, Stack} from '@mantine/core';
import {profileRoutes, type Supplier} from '@seamlane/contract/profiles';
import {useTranslation} from 'react-i18next';
import {Link, useParams} from 'react-router';
import {useRouteQuery} from '../../api/hooks';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {
  AboutSection,
  CertificatesSection,
  ContactSection,
  SitesSection,
  WorkModesSection,
} from './profileSections';

function SupplierView({supplier}: {supplier: Supplier}) {
  const {t} = useTranslation(['suppliers', 'labels']);
  const {id, name, status, profile} = supplier;
  const typeLabels = profile.types.map(type => t(`labels:businessType.${type}`));

  return (
    <Page
      title={name}
      description={
        <Group gap="xs">
          <Badge color={status === 'approved' ? 'success' : 'warning'}>
            {t(`labels:businessStatus.${status}`)}
          </Badge>
          {[profile.city, ...typeLabels].join(' · ')}
        </Group>
      }
      actions={
        <Button variant="default" component={Link} to={`/applications/${id}`}>
          {t('application')}
        </Button>
      }>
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
