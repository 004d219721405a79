import {Radio, Stack, Text} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import {orderParamsSchema} from '@seamlane/contract';
import {techPackRoutes, type TechPackContent} from '@seamlane/contract/tech-packs';
import {IconSearch} from '@tabler/icons-react';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {callRoute} from '../../api/callRoute';
import {useRouteQuery} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {FormModal} from '../../components/form/FormModal';
import {QueryView} from '../../components/QueryView';
import {SearchInput} from '../../components/SearchInput';

interface CopyModalProps {
  targetOrderId: string;
  onCopy: (content: TechPackContent) => void;
  onClose: () => void;
}

export function CopyModal({targetOrderId, onCopy, onClose}: CopyModalProps) {
  const {t} = useTranslation('techPack');
  const [search, setSearch] = useState('');
  const form = useSchemaForm(orderParamsSchema, {orderId: ''});
  const {field, fieldState} = useController({control: form.control, name: 'orderId'});
  const sourcesQuery = useRouteQuery(
    techPackRoutes.searchTechPacks,
    {query: {search, excludedOrderId: targetOrderId}},
    {keepsPreviousData: true},
  );

  async function copyDraft(params: {orderId: string}) {
    const {content} = await callRoute(techPackRoutes.getTechPackDraft, {params});
    onCopy(content);
  }

  return (
    <FormModal
      form={form}
      size="lg"
      title={t('copy')}
      submitLabel={t('copyConfirm')}
      onSubmit={copyDraft}
      onClose={onClose}>
      <SearchInput
        data-autofocus
        placeholder={t('copySearch')}
        value={search}
        onSearch={setSearch}
      />
      <QueryView query={sourcesQuery}>
        {({items}) => (
          <Radio.Group
            label={t('copySource')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}>
            <Stack gap="sm" my="xs">
              {items.map(({orderId, reference, title}) => (
                <Radio key={orderId} value={orderId} label={`${reference} · ${title}`} />
              ))}
              {items.length === 0 && <EmptyState icon={IconSearch} message={t('copyEmpty')} />}
            </Stack>
          </Radio.Group>
        )}
      </QueryView>
      <Text size="sm" c="dimmed">
        {t('copyWarning')}
      </Text>
    </FormModal>
  );
}
