import {useSchemaForm} from '@seamlane/client';
import {
  apiKeyInputSchema,
  integrationRoutes,
  type IssuedApiKey,
} from '@seamlane/contract/integrations';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {TextField} from '../../components/form/fields';
import {FormModal} from '../../components/form/FormModal';

interface CreateKeyModalProps {
  onCreated: (issuedKey: IssuedApiKey) => void;
  onClose: () => void;
}

export function CreateKeyModal({onCreated, onClose}: CreateKeyModalProps) {
  const {t} = useTranslation('integrations');
  const {mutateAsync} = useRouteMutation(integrationRoutes.createApiKey);
  const form = useSchemaForm(apiKeyInputSchema, {name: ''});
  return (
    <FormModal
      form={form}
      title={t('create')}
      submitLabel={t('create')}
      onSubmit={async body => onCreated(await mutateAsync({body}))}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('name')}
        description={t('nameHint')}
        data-autofocus
      />
    </FormModal>
  );
}
