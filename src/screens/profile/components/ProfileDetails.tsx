import type {Profile} from '@seamlane/contract/profiles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFileViewer} from '../../../components/files/useFileViewer';
import {Row} from '../../../components/Layout';
import {Pill} from '../../../components/Pill';
import {SectionTitle} from '../../../components/SectionTitle';
import {CertificateRow, SiteRow, WorkModeRow} from './rows';

interface SectionProps {
  title: string;
  isWrapping?: boolean;
  children: ReactElement[];
}

function NonEmptySection({title, isWrapping, children}: SectionProps) {
  if (children.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={title} />
      {isWrapping ? <Row wrap>{children}</Row> : children}
    </>
  );
}

export function ProfileDetails({profile}: {profile: Profile}) {
  const {t} = useTranslation('labels');
  const {openFile, viewer} = useFileViewer();

  return (
    <>
      <NonEmptySection isWrapping title={t('profileField.categories')}>
        {profile.categories.map(code => (
          <Pill key={code} tone="primary" label={t(`category.${code}`)} />
        ))}
      </NonEmptySection>
      <NonEmptySection title={t('profileField.workModes')}>
        {profile.workModes.map(workMode => (
          <WorkModeRow key={workMode.kind} workMode={workMode} />
        ))}
      </NonEmptySection>
      <NonEmptySection isWrapping title={t('profileField.services')}>
        {profile.services.map(code => (
          <Pill key={code} icon="check" label={t(`service.${code}`)} />
        ))}
      </NonEmptySection>
      <NonEmptySection title={t('profileField.certificates')}>
        {profile.certificates.map((certificate, index) => (
          <CertificateRow
            key={index}
            entry={certificate}
            onPress={() => openFile(certificate.file)}
          />
        ))}
      </NonEmptySection>
      <NonEmptySection title={t('profileField.sites')}>
        {profile.sites.map((site, index) => (
          <SiteRow key={index} entry={site} />
        ))}
      </NonEmptySection>
      {viewer}
    </>
  );
}
