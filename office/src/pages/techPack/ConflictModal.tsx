import {Group, Radio, Stack, Text} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import type {TechPackContent} from '@seamlane/contract/tech-packs';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {FormModal} from '../../components/form/FormModal';
import {ChangeList} from './ChangeList';
import {listConflictingSections, mergeEdits} from './merge';
import type {DraftConflict} from './useDraftEditor';

interface ConflictModalProps {
  conflict: DraftConflict;
  onMerge: (content: TechPackContent) => unknown;
  onClose: () => void;
}

export function ConflictModal({
  conflict: {edits, theirDraft},
  onMerge,
  onClose,
}: ConflictModalProps) {
  const {t} = useTranslation(['techPack', 'labels']);
  const sections = listConflictingSections(edits);
  const form = useSchemaForm(z.record(z.enum(sections), z.enum(['mine', 'theirs'])), {});

  return (
    <FormModal
      form={form}
      size="lg"
      title={t('conflictTitle', {name: theirDraft.updatedByName ?? t('labels:role.staff')})}
      submitLabel={t('merge')}
      onSubmit={choices => onMerge(mergeEdits(edits, choices))}
      onClose={onClose}>
      <Text size="sm">{t('conflictHint')}</Text>
      <ChangeList before={edits.base} after={edits.theirs} />
      {sections.map(section => (
        <Controller
          key={section}
          control={form.control}
          name={section}
          render={({field, fieldState}) => (
            <Radio.Group
              label={t('conflictSection', {section: t(`labels:techPackSection.${section}`)})}
              value={field.value ?? null}
              error={fieldState.error?.message}
              onChange={field.onChange}>
              <Stack gap="sm" my="xs">
                <ChangeList
                  before={edits.base}
                  after={{...edits.base, [section]: edits.mine[section]}}
                />
                <Group>
                  <Radio value="mine" label={t('keepMine')} />
                  <Radio value="theirs" label={t('keepTheirs')} />
                </Group>
              </Stack>
            </Radio.Group>
          )}
        />
      ))}
    </FormModal>
  );
}
