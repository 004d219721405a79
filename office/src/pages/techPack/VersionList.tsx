import {Button, Group, Menu, Stack, Text} from '@mantine/core';
import {useLanguage} from '@seamlane/client';
import {
  getTechPackFileName,
  LENGTH_UNITS,
  techPackRoutes,
  type TechPackStatus,
} from '@seamlane/contract/tech-packs';
import {IconDownload} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {useRouteDownload} from '../../api/useRouteDownload';
import {Attribution} from './Attribution';

function PdfMenu({
  orderId,
  reference,
  version,
}: {
  orderId: string;
  reference: string;
  version: number;
}) {
  const {t} = useTranslation('techPack');
  const language = useLanguage();
  const download = useRouteDownload(
    techPackRoutes.downloadTechPackVersion,
    getTechPackFileName(reference, version),
  );
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <Button
          variant="default"
          size="xs"
          flex="none"
          aria-label={t('downloadPdf', {version})}
          leftSection={<IconDownload aria-hidden size={14} />}
          loading={download.isPending}>
          PDF
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {LENGTH_UNITS.map(unit => (
          <Menu.Item
            key={unit}
            onClick={() => download.mutate({params: {orderId, version}, query: {language, unit}})}>
            {t('pdfInUnit', {unit: `lengthUnit.${unit}`})}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

export function VersionList({
  orderId,
  reference,
  versions,
}: {orderId: string} & Pick<TechPackStatus, 'reference' | 'versions'>) {
  const {t} = useTranslation('techPack');
  if (versions.length === 0) {
    return (
      <Text size="sm" c="dimmed">
        {t('notPublished')}
      </Text>
    );
  }
  return versions.map(({version, note, publishedAt, publishedByName}) => (
    <Stack key={version} gap={2}>
      <Group justify="space-between">
        <Text size="sm" fw={700}>
          {t('version', {version})}
        </Text>
        <PdfMenu orderId={orderId} reference={reference} version={version} />
      </Group>
      <Attribution name={publishedByName} timestamp={publishedAt} />
      {note !== '' && <Text size="sm">{note}</Text>}
    </Stack>
  ));
}
