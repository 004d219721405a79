import {Alert, Button, Card, Group, SimpleGrid, Stack, Text} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import {LANGUAGES} from '@seamlane/contract';
import {
  agreementRevisionSchema,
  applicationRoutes,
  type Agreement,
  type AgreementRevision,
} from '@seamlane/contract/applications';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {ConfirmModal} from '../../components/ConfirmModal';
import {TextareaField} from '../../components/form/fields';
import {Form} from '../../components/form/Form';
import {UnsavedChangesGuard} from '../../components/form/UnsavedChangesGuard';
import {showToast} from '../../components/toasts';

function buildRevision({version, text}: Agreement): AgreementRevision {
  return {baseVersion: version, text};
}

export function AgreementEditor({current}: {current: Agreement}) {
  const {t} = useTranslation(['applications', 'labels']);
  const publication = useRouteMutation(applicationRoutes.publishAgreement);
  const form = useSchemaForm(agreementRevisionSchema, buildRevision(current));
  const [unconfirmedRevision, setUnconfirmedRevision] = useState<AgreementRevision | null>(null);
  const isOutdated =
    Number(useWatch({control: form.control, name: 'baseVersion'})) < current.version;
  const {isDirty} = form.formState;

  async function publishRevision(body: AgreementRevision) {
    const published = await publication.mutateAsync({body});
    form.reset(buildRevision(published));
    showToast('success', t('published', {version: published.version}));
  }

  return (
    <Card>
      <Form form={form} onSubmit={revision => setUnconfirmedRevision(revision)}>
        <Stack>
          {isOutdated && (
            <Alert color="warning" title={t('newerVersion', {version: current.version})}>
              <Group gap="xs">
                <Button variant="default" onClick={() => form.reset(buildRevision(current))}>
                  {t('loadTheirText')}
                </Button>
                <Button
                  variant="default"
                  onClick={() => form.setValue('baseVersion', current.version)}>
                  {t('keepMyText')}
                </Button>
              </Group>
            </Alert>
          )}
          <SimpleGrid cols={{base: 1, lg: 2}}>
            {LANGUAGES.map(language => (
              <TextareaField
                key={language}
                control={form.control}
                name={`text.${language}`}
                label={t(`labels:language.${language}`)}
                lang={language}
                minRows={24}
                maxRows={24}
              />
            ))}
          </SimpleGrid>
          <Group justify="space-between">
            <Text size="sm" c="dimmed">
              {t('formatHint')}
            </Text>
            <Button type="submit" disabled={!isDirty || isOutdated}>
              {t('publishVersion', {version: current.version + 1})}
            </Button>
          </Group>
        </Stack>
      </Form>
      {unconfirmedRevision && (
        <ConfirmModal
          title={t('publishTitle')}
          message={t('publishMessage')}
          confirmLabel={t('publish')}
          onConfirm={() => publishRevision(unconfirmedRevision)}
          onClose={() => setUnconfirmedRevision(null)}
        />
      )}
      <UnsavedChangesGuard hasChanges={isDirty} />
    </Card>
  );
}
