import {Anchor, Table, Text} from '@mantine/core';
import {useLanguage} from '@seamlane/client';
import {formatTimestamp} from '@seamlane/contract';
import type {ApplicationSummary} from '@seamlane/contract/applications';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {useCountryName} from '../../components/useCountryName';
import {BusinessTypeBadges} from './BusinessTypeBadges';

function ApplicationRow({application}: {application: ApplicationSummary}) {
  const language = useLanguage();
  const getCountryName = useCountryName();
  return (
    <Table.Tr>
      <Table.Td>
        <Anchor component={Link} to={`/applications/${application.businessId}`} size="sm" fw={700}>
          {application.name}
        </Anchor>
        <Text
          size="xs"
          c="dimmed">{`${application.city} · ${getCountryName(application.country)}`}</Text>
      </Table.Td>
      <Table.Td>
        <BusinessTypeBadges types={application.types} />
      </Table.Td>
      <Table.Td>
        {application.ownerName}
        <Text size="xs" c="dimmed">
          {application.ownerEmail}
        </Text>
      </Table.Td>
      <Table.Td>{formatTimestamp(application.submittedAt, language)}</Table.Td>
    </Table.Tr>
  );
}

export function ApplicationTable({applications}: {applications: ApplicationSummary[]}) {
  const {t} = useTranslation('applications');
  return (
    <Table.ScrollContainer minWidth={720}>
      <Table highlightOnHover>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>{t('business')}</Table.Th>
            <Table.Th>{t('types')}</Table.Th>
            <Table.Th>{t('contact')}</Table.Th>
            <Table.Th w={190}>{t('submitted')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {applications.map(application => (
            <ApplicationRow key={application.businessId} application={application} />
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}
