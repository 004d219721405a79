import {Badge, Box, Button, Group, Menu, Stack, Text} from '@mantine/core';
import {useLanguage} from '@seamlane/client';
import {formatTimestamp} from '@seamlane/contract';
import {
  getTechPackFileName,
  LENGTH_UNITS,
  techPackRoutes,
  type LengthUnit,
  type TechPackStatus,
} from '@seamlane/contract/tech-packs';
import {IconDownload} from '@tabler/icons-react';
import {useMutation} from '@tanstack/react-query';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {downloadRoute} from '../../api/callRoute';
import {useShowFailure} from '../../components/toasts';

function Attribution({name, timestamp}: {name: string | null; timestamp: string}) {
  const language = useLanguage();
  return (
    <Text size="xs" c="dimmed">
      {compact([name, formatTimestamp(timestamp, language)]).join(' · ')}
    </Text>
  );
}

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
  const download = useMutation({
    mutationFn: (unit: LengthUnit) =>
      downloadRoute(
        techPackRoutes.downloadTechPackVersion,
        {params: {orderId, version}, query: {language, unit}},
        getTechPackFileName(reference, version),
      ),
    onError: useShowFailure(),
  });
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
          <Menu.Item key={unit} onClick={() => download.mutate(unit)}>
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
    <Stack key={version} gap={2} style={{overflowWrap: 'anywhere'}}>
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

export function AcknowledgementList({status: {suppliers, versions}}: {status: TechPackStatus}) {
  const {t} = useTranslation('techPack');
  return (
    <Stack
      role="list"
      aria-label={t('acknowledgements')}
      tabIndex={0}
      gap="sm"
      mah={320}
      style={{overflowY: 'auto'}}>
      {suppliers.map(({threadId, businessName, acknowledgement}) => {
        const isCurrent =
          acknowledgement !== null && acknowledgement.version === versions[0]?.version;
        return (
          <Group key={threadId} role="listitem" justify="space-between" align="flex-start" gap={4}>
            <Box miw={0}>
              <Text size="sm" fw={600}>
                {businessName}
              </Text>
              {isCurrent && (
                <Attribution
                  name={acknowledgement.userName}
                  timestamp={acknowledgement.acknowledgedAt}
                />
              )}
              {acknowledgement && !isCurrent && (
                <Text size="xs" c="dimmed">
                  {t('lastAcknowledged', {version: acknowledgement.version})}
                </Text>
              )}
            </Box>
            <Badge color={isCurrent ? 'success' : 'warning'}>
              {t(isCurrent ? 'acknowledged' : 'notAcknowledged')}
            </Badge>
          </Group>
        );
      })}
    </Stack>
  );
}
