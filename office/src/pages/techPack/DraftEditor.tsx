import {Alert, Badge, Button, Card, Fieldset, Group, Stack, Text} from '@mantine/core';
import {useLanguage} from '@seamlane/client';
import {formatTimestamp} from '@seamlane/contract';
import type {TechPackContent, TechPackDraft, TechPackStatus} from '@seamlane/contract/tech-packs';
import {IconCopy} from '@tabler/icons-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmModal} from '../../components/ConfirmModal';
import {Form, FormError} from '../../components/form/Form';
import {UnsavedChangesGuard} from '../../components/form/UnsavedChangesGuard';
import {showToast} from '../../components/toasts';
import {ConflictModal} from './ConflictModal';
import {CopyModal} from './CopyModal';
import {EditorSections} from './EditorSections';
import {PublishModal} from './PublishModal';
import {useDraftEditor} from './useDraftEditor';

interface DraftEditorProps {
  orderId: string;
  status: TechPackStatus;
  serverDraft: TechPackDraft;
}

export function DraftEditor({orderId, status, serverDraft}: DraftEditorProps) {
  const {t} = useTranslation(['techPack', 'labels', 'errors', 'common']);
  const language = useLanguage();
  const editor = useDraftEditor(orderId, serverDraft);
  const {form, isDirty, conflict} = editor;
  const [openModal, setOpenModal] = useState<'copy' | 'discard' | 'publish' | null>(null);
  const closeModal = () => setOpenModal(null);
  const lastEditorName = serverDraft.updatedByName ?? t('labels:role.staff');
  const canPublish = isDirty || status.hasUnpublishedChanges;

  async function saveDraft(content: TechPackContent, base?: TechPackDraft) {
    if (await editor.saveContent(content, base)) {
      showToast('success', t('draftSaved'));
    }
  }

  async function reviewDraft(content: TechPackContent) {
    if (!isDirty || (await editor.saveContent(content))) {
      setOpenModal('publish');
    }
  }

  if (!status.isEditable) {
    return (
      <Fieldset disabled variant="unstyled" miw={0}>
        <Alert color="neutral" mb="md">
          {t('errors:thread_read_only')}
        </Alert>
        <EditorSections form={form} />
      </Fieldset>
    );
  }

  return (
    <Form form={form} onSubmit={content => saveDraft(content)}>
      <Card
        pos="sticky"
        top="var(--app-shell-header-offset, 0)"
        p="sm"
        mb="md"
        shadow="xs"
        style={{zIndex: 10}}>
        <Stack gap="xs">
          <Group gap="xs" justify="flex-end">
            <Group gap={4} mr="auto">
              {canPublish && (
                <Badge color="warning">
                  {t(isDirty ? 'unsavedChanges' : 'unpublishedChanges')}
                </Badge>
              )}
              {serverDraft.updatedAt && !canPublish && (
                <Text size="xs" c="dimmed">
                  {t('savedBy', {
                    name: lastEditorName,
                    time: formatTimestamp(serverDraft.updatedAt, language),
                  })}
                </Text>
              )}
              {isDirty && (
                <Button
                  variant="subtle"
                  color="neutral"
                  px="xs"
                  onClick={() => setOpenModal('discard')}>
                  {t('common:discard')}
                </Button>
              )}
            </Group>
            <Button
              variant="subtle"
              px="xs"
              leftSection={<IconCopy aria-hidden size={16} />}
              onClick={() => setOpenModal('copy')}>
              {t('copy')}
            </Button>
            <Group gap="xs">
              <Button type="submit" variant="default" disabled={!isDirty} loading={editor.isSaving}>
                {t('saveDraft')}
              </Button>
              <Button disabled={!canPublish} onClick={form.createSubmitHandler(reviewDraft)}>
                {t('reviewAndPublish')}
              </Button>
            </Group>
          </Group>
          {editor.isOutdated && isDirty && (
            <Alert color="warning" p="sm">
              {t('concurrentSave', {name: lastEditorName})}
            </Alert>
          )}
          <FormError control={form.control} />
        </Stack>
      </Card>
      {/* A successful save resets the form, which would drop anything typed during it. */}
      <div inert={editor.isSaving}>
        <EditorSections form={form} />
      </div>
      <UnsavedChangesGuard hasChanges={isDirty} />
      {openModal === 'copy' && (
        <CopyModal targetOrderId={orderId} onCopy={editor.replaceContent} onClose={closeModal} />
      )}
      {openModal === 'discard' && (
        <ConfirmModal
          isDestructive
          title={t('common:discardTitle')}
          message={t('common:discardMessage')}
          confirmLabel={t('common:discard')}
          onConfirm={editor.discardChanges}
          onClose={closeModal}
        />
      )}
      {openModal === 'publish' && (
        <PublishModal
          orderId={orderId}
          draft={editor.baseDraft}
          latestVersion={status.versions[0]?.version ?? 0}
          onClose={closeModal}
        />
      )}
      {conflict && (
        <ConflictModal
          key={conflict.theirDraft.revision}
          conflict={conflict}
          onMerge={content => saveDraft(content, conflict.theirDraft)}
          onClose={editor.dismissConflict}
        />
      )}
    </Form>
  );
}
