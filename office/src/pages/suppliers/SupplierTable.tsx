import {Anchor, Avatar, Badge, Box, Group, Table, Text} from '@mantine/core';
import type {Supplier} from '@seamlane/contract/profiles';
import {IconBuildingFactory2} from '@tabler/icons-react';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {StoredImage} from '../../components/StoredImage';
import {useCountryName} from '../../components/useCountryName';
import {CertificateBadge} from './CertificateBadge';

const MAX_LISTED_CATEGORIES = 4;
const THUMBNAIL_SIZE = 52;

function IdentityCell({supplier: {id, name, profile}}: {supplier: Supplier}) {
  const {t} = useTranslation('labels');
  const getCountryName = useCountryName();
  const [photo] = profile.photos;
  const qualityText = profile.qualityLevel && t(`qualityLevel.${profile.qualityLevel}`);
  return (
    <Group gap="sm" wrap="nowrap">
      {photo ? (
        <StoredImage fileId={photo.id} w={THUMBNAIL_SIZE} h={THUMBNAIL_SIZE} />
      ) : (
        <Avatar size={THUMBNAIL_SIZE} radius="md" color="primary">
          <IconBuildingFactory2 aria-hidden />
        </Avatar>
      )}
      <Box miw={0}>
        <Anchor component={Link} to={`/suppliers/${id}`} fw={700} size="sm">
          {name}
        </Anchor>
        <Text size="xs" c="dimmed">
          {compact([profile.city, getCountryName(profile.country), qualityText]).join(' · ')}
        </Text>
      </Box>
    </Group>
  );
}

function SupplierRow({supplier}: {supplier: Supplier}) {
  const {t} = useTranslation(['suppliers', 'labels']);
  const {categories, workModes, certificates} = supplier.profile;
  const hiddenCount = categories.length - MAX_LISTED_CATEGORIES;

  return (
    <Table.Tr>
      <Table.Td>
        <IdentityCell supplier={supplier} />
      </Table.Td>
      <Table.Td>
        <Group gap={4}>
          {categories.slice(0, MAX_LISTED_CATEGORIES).map(code => (
            <Badge key={code}>{t(`labels:category.${code}`)}</Badge>
          ))}
          {hiddenCount > 0 && <Badge color="neutral">{t('moreCount', {hiddenCount})}</Badge>}
          {categories.length === 0 && (
            <Text size="sm" c="dimmed">
              {t('notProvided')}
            </Text>
          )}
        </Group>
      </Table.Td>
      <Table.Td>
        {workModes.map(({kind, moq, dispatchDays}) => (
          <Text key={kind} size="sm">
            {t(`labels:workMode.${kind}`)}{' '}
            <Text span size="xs" c="dimmed" display="inline-block">
              {t('terms', {moq, dispatchTime: t('dayCount', {count: dispatchDays})})}
            </Text>
          </Text>
        ))}
      </Table.Td>
      <Table.Td>
        <Group gap={4}>
          {certificates.map((certificate, index) => (
            <CertificateBadge
              key={index}
              showsName
              certificate={certificate}
              timeZone={supplier.timeZone}
            />
          ))}
        </Group>
      </Table.Td>
    </Table.Tr>
  );
}

export function SupplierTable({suppliers}: {suppliers: Supplier[]}) {
  const {t} = useTranslation(['labels', 'suppliers']);
  return (
    <Table.ScrollContainer minWidth={900}>
      <Table highlightOnHover>
        <Table.Thead>
          <Table.Tr>
            <Table.Th w="26%">{t('suppliers:supplier')}</Table.Th>
            <Table.Th w="24%">{t('profileField.categories')}</Table.Th>
            <Table.Th w="29%">{t('profileField.workModes')}</Table.Th>
            <Table.Th>{t('profileField.certificates')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {suppliers.map(supplier => (
            <SupplierRow key={supplier.id} supplier={supplier} />
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}
