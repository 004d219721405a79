import {useLanguage} from '@seamlane/client';
import {formatTimestamp} from '@seamlane/contract';
import {
  getTechPackFileName,
  techPackRoutes,
  type LengthUnit,
  type ThreadTechPack,
} from '@seamlane/contract/tech-packs';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useIsOnline} from '../../../context/connectivityContext';
import {useDownload} from '../../../hooks/useDownload';

interface VersionCardProps {
  threadId: string;
  techPack: ThreadTechPack;
  unit: LengthUnit;
}

export function VersionCard({threadId, techPack, unit}: VersionCardProps) {
  const {t} = useTranslation(['techPack', 'labels']);
  const language = useLanguage();
  const isOnline = useIsOnline();
  const {downloadRoute, isDownloading} = useDownload();
  const {reference, version, publishedAt, note, acknowledgement} = techPack;

  const downloadPdf = () =>
    downloadRoute(
      techPackRoutes.downloadTechPack,
      {params: {threadId}, query: {language, unit}},
      {name: getTechPackFileName(reference, version), mediaType: 'application/pdf'},
    );

  return (
    <Card>
      <Row wrap justify="space-between">
        <Column gap={0}>
          <Text variant="heading">{t('version', {version})}</Text>
          <Text variant="caption" tone="muted">
            {formatTimestamp(publishedAt, language)}
          </Text>
        </Column>
        <Button
          isCompact
          variant="secondary"
          icon="tray-arrow-down"
          label={t('downloadPdf')}
          disabled={!isOnline}
          isLoading={isDownloading}
          onPress={downloadPdf}
        />
      </Row>
      {note !== '' && <Text selectable>{note}</Text>}
      {acknowledgement?.version === version && (
        <Banner
          tone="success"
          message={t('acknowledgedBy', {
            name: acknowledgement.userName ?? t('labels:role.former_member'),
            time: formatTimestamp(acknowledgement.acknowledgedAt, language),
          })}
        />
      )}
    </Card>
  );
}
