import {Button, Group, Paper, Stack, Text} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {useLanguage} from '@seamlane/client';
import {formatTimestamp} from '@seamlane/contract';
import type {Submission} from '@seamlane/contract/applications';
import {IconContract} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {MultilineText} from '../../components/MultilineText';
import {Section} from '../../components/Page';
import {AgreementModal} from './AgreementModal';
import {BusinessStatusBadge} from './BusinessStatusBadge';

function ReviewSummary({
  decision,
  rejectReason,
  reviewerName,
  reviewedAt,
}: NonNullable<Submission['review']>) {
  const {t} = useTranslation('labels');
  const language = useLanguage();
  return (
    <Stack gap={4}>
      <Group gap="xs">
        <BusinessStatusBadge status={decision} />
        <Text
          size="sm"
          c="dimmed">{`${reviewerName ?? t('role.staff')} · ${formatTimestamp(reviewedAt, language)}`}</Text>
      </Group>
      {rejectReason !== null && <MultilineText>{rejectReason}</MultilineText>}
    </Stack>
  );
}

function SubmissionCard({submission}: {submission: Submission}) {
  const {t} = useTranslation(['applications', 'labels']);
  const language = useLanguage();
  const [isReading, {open: startReading, close: stopReading}] = useDisclosure();
  const {
    signerName,
    legalName,
    contactRole,
    signedAt,
    agreementVersion: version,
    agreementLanguage,
    review,
  } = submission;

  return (
    <Paper p="md" bd="1px solid var(--seamlane-divider)">
      <Stack gap="sm">
        <Group justify="space-between" align="flex-start">
          <div>
            <Text fw={700}>
              {t('signedBy', {signerName, legalName, role: t(`labels:contactRole.${contactRole}`)})}
            </Text>
            <Text
              size="sm"
              c="dimmed">{`${formatTimestamp(signedAt, language)} · ${t(`signedIn.${agreementLanguage}`)}`}</Text>
          </div>
          <Button
            variant="light"
            leftSection={<IconContract aria-hidden size={16} />}
            onClick={startReading}>
            {t('agreementVersion', {version})}
          </Button>
        </Group>
        {review && <ReviewSummary {...review} />}
      </Stack>
      {isReading && (
        <AgreementModal
          version={version}
          initialLanguage={agreementLanguage}
          onClose={stopReading}
        />
      )}
    </Paper>
  );
}

export function SubmissionHistory({submissions}: {submissions: Submission[]}) {
  const {t} = useTranslation('applications');
  return (
    <Section title={t('history')}>
      {submissions.map(submission => (
        <SubmissionCard key={submission.id} submission={submission} />
      ))}
    </Section>
  );
}
