import {Button, Menu} from '@mantine/core';
import {useLanguage} from '@seamlane/client';
import {formatTimestamp} from '@seamlane/contract';
import {applicationRoutes} from '@seamlane/contract/applications';
import {IconHistory} from '@tabler/icons-react';
import {rangeRight} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {AgreementEditor} from './AgreementEditor';
import {AgreementModal} from './AgreementModal';

function VersionMenu({currentVersion}: {currentVersion: number}) {
  const {t} = useTranslation('applications');
  const language = useLanguage();
  const [openVersion, setOpenVersion] = useState<number | null>(null);
  return (
    <>
      <Menu position="bottom-end">
        <Menu.Target>
          <Button variant="default" leftSection={<IconHistory aria-hidden size={16} />}>
            {t('publishedVersions')}
          </Button>
        </Menu.Target>
        <Menu.Dropdown mah={360} style={{overflowY: 'auto'}}>
          {rangeRight(1, currentVersion + 1).map(version => (
            <Menu.Item key={version} onClick={() => setOpenVersion(version)}>
              {t('agreementVersion', {version})}
            </Menu.Item>
          ))}
        </Menu.Dropdown>
      </Menu>
      {openVersion !== null && (
        <AgreementModal
          version={openVersion}
          initialLanguage={language}
          onClose={() => setOpenVersion(null)}
        />
      )}
    </>
  );
}

export function AgreementPage() {
  const {t} = useTranslation(['applications', 'common']);
  const language = useLanguage();
  const query = useRouteQuery(applicationRoutes.getAgreement, {query: {}});
  const current = query.data;
  return (
    <Page
      title={t('common:agreement')}
      description={
        current &&
        t('currentVersion', {
          version: current.version,
          time: formatTimestamp(current.publishedAt, language),
        })
      }
      actions={current && <VersionMenu currentVersion={current.version} />}>
      <QueryView query={query}>{agreement => <AgreementEditor current={agreement} />}</QueryView>
    </Page>
  );
}
