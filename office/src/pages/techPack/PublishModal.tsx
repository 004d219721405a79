import {Text} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import {
  publishTechPackSchema,
  techPackRoutes,
  type TechPackDraft,
} from '@seamlane/contract/tech-packs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteMutation, useRouteQuery} from '../../api/hooks';
import {TextareaField} from '../../components/form/fields';
import {FormModal} from '../../components/form/FormModal';
import {QueryView} from '../../components/QueryView';
import {showToast} from '../../components/toasts';
import {ChangeList} from './ChangeList';

interface PublishModalProps {
  orderId: string;
  draft: TechPackDraft;
  /** 0 when nothing is published. */
  latestVersion: number;
  onClose: () => void;
}

export function PublishModal({orderId, draft, latestVersion, onClose}: PublishModalProps) {
  const {t} = useTranslation('techPack');
  // The server refuses this revision when someone saves during the review.
  const [reviewedDraft] = useState(draft);
  const form = useSchemaForm(publishTechPackSchema, {revision: reviewedDraft.revision, note: ''});
  const publishMutation = useRouteMutation(techPackRoutes.publishTechPack);
  const latestQuery = useRouteQuery(
    techPackRoutes.getTechPackVersion,
    {params: {orderId, version: latestVersion}},
    {enabled: latestVersion > 0},
  );

  async function publishDraft(body: {revision: number; note: string}) {
    const {version} = await publishMutation.mutateAsync({params: {orderId}, body});
    showToast('success', t('published', {version}));
  }

  return (
    <FormModal
      form={form}
      size="lg"
      title={t('publishVersion', {version: latestVersion + 1})}
      submitLabel={t('publish')}
      onSubmit={publishDraft}
      onClose={onClose}>
      <Text size="sm">{t('publishHint')}</Text>
      {latestVersion > 0 && (
        <QueryView query={latestQuery}>
          {latest => <ChangeList before={latest.content} after={reviewedDraft.content} />}
        </QueryView>
      )}
      <TextareaField control={form.control} name="note" label={t('note')} minRows={2} />
    </FormModal>
  );
}
