import {Badge, Group, Text} from '@mantine/core';
import {joinDetails} from '@seamlane/client';
import type {Profile, Supplier} from '@seamlane/contract/profiles';
import {IconBuildingFactory2} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {DataTable, type Column} from '../../components/list/DataTable';
import {RecordLink} from '../../components/list/RecordLink';
import {useCountryName} from '../../components/useCountryName';
import {CertificateBadge} from './CertificateBadge';

const MAX_LISTED_CATEGORIES = 4;

function IdentityCell({supplier: {id, name, profile}}: {supplier: Supplier}) {
  const {t} = useTranslation('labels');
  const getCountryName = useCountryName();
  const qualityText = profile.qualityLevel && t(`qualityLevel.${profile.qualityLevel}`);
  return (
    <RecordLink
      to={`/suppliers/${id}`}
      title={name}
      detail={joinDetails(profile.city, getCountryName(profile.country), qualityText)}
      photoId={profile.photos[0]?.id}
      icon={IconBuildingFactory2}
    />
  );
}

function CategoriesCell({categories}: Pick<Profile, 'categories'>) {
  const {t} = useTranslation(['suppliers', 'labels']);
  const hiddenCount = categories.length - MAX_LISTED_CATEGORIES;
  if (categories.length === 0) {
    return (
      <Text size="sm" c="dimmed">
        {t('notProvided')}
      </Text>
    );
  }
  return (
    <Group gap={4}>
      {categories.slice(0, MAX_LISTED_CATEGORIES).map(code => (
        <Badge key={code}>{t(`labels:category.${code}`)}</Badge>
      ))}
      {hiddenCount > 0 && <Badge color="neutral">{t('moreCount', {hiddenCount})}</Badge>}
    </Group>
  );
}

function WorkModesCell({workModes}: Pick<Profile, 'workModes'>) {
  const {t} = useTranslation(['suppliers', 'labels']);
  return workModes.map(({kind, moq, dispatchDays}) => (
    <Text key={kind} size="sm">
      {t(`labels:workMode.${kind}`)}{' '}
      <Text span size="xs" c="dimmed" display="inline-block">
        {t('terms', {moq, dispatchTime: t('dayCount', {count: dispatchDays})})}
      </Text>
    </Text>
  ));
}

function CertificatesCell({supplier: {profile, timeZone}}: {supplier: Supplier}) {
  return (
    profile.certificates.length > 0 && (
      <Group gap={4}>
        {profile.certificates.map((certificate, index) => (
          <CertificateBadge key={index} showsName certificate={certificate} timeZone={timeZone} />
        ))}
      </Group>
    )
  );
}

export function SupplierTable({suppliers}: {suppliers: Supplier[]}) {
  const {t} = useTranslation(['labels', 'common']);
  const columns: Column<Supplier>[] = [
    {label: t('common:supplier'), renderCell: supplier => <IdentityCell supplier={supplier} />},
    {
      label: t('profileField.categories'),
      renderCell: ({profile}) => <CategoriesCell categories={profile.categories} />,
    },
    {
      label: t('profileField.workModes'),
      isOptional: true,
      width: '27%',
      renderCell: ({profile}) => <WorkModesCell workModes={profile.workModes} />,
    },
    {
      label: t('profileField.certificates'),
      width: 190,
      renderCell: supplier => <CertificatesCell supplier={supplier} />,
    },
  ];
  return <DataTable rows={suppliers} columns={columns} getRowKey={supplier => supplier.id} />;
}
