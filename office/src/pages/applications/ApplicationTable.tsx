import {useLanguage} from '@seamlane/client';
import {formatTimestamp} from '@seamlane/contract';
import type {ApplicationSummary} from '@seamlane/contract/applications';
import {IconBuildingFactory2} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {CellText} from '../../components/list/CellText';
import {DataTable, type Column} from '../../components/list/DataTable';
import {RecordLink} from '../../components/list/RecordLink';
import {useCountryName} from '../../components/useCountryName';
import {BusinessTypeBadges} from './BusinessTypeBadges';

export function ApplicationTable({applications}: {applications: ApplicationSummary[]}) {
  const {t} = useTranslation('applications');
  const language = useLanguage();
  const getCountryName = useCountryName();
  const columns: Column<ApplicationSummary>[] = [
    {
      label: t('business'),
      width: '34%',
      renderCell: ({businessId, name, city, country}) => (
        <RecordLink
          to={`/applications/${businessId}`}
          title={name}
          detail={`${city} · ${getCountryName(country)}`}
          icon={IconBuildingFactory2}
        />
      ),
    },
    {label: t('types'), renderCell: ({types}) => <BusinessTypeBadges types={types} />},
    {
      label: t('contact'),
      isOptional: true,
      renderCell: ({ownerName, ownerEmail}) => <CellText detail={ownerEmail}>{ownerName}</CellText>,
    },
    {
      label: t('submitted'),
      width: 190,
      renderCell: ({submittedAt}) => formatTimestamp(submittedAt, language),
    },
  ];
  return <DataTable rows={applications} columns={columns} getRowKey={row => row.businessId} />;
}
