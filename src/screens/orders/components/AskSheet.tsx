import {useSchemaForm} from '@seamlane/client';
import {offerMessageSchema} from '@seamlane/contract/offers';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useAskQuestionMutation} from '../../../services/ordersApi';

export function AskSheet({threadId, onClose}: {threadId: string; onClose: () => void}) {
  const {t} = useTranslation('orders');
  const [askQuestion] = useAskQuestionMutation();
  const form = useSchemaForm(offerMessageSchema, {text: ''});
  return (
    <FormSheet
      form={form}
      icon="help-circle-outline"
      title={t('askTitle')}
      submitLabel={t('sendQuestion')}
      onSubmit={body => askQuestion({params: {threadId}, body}).unwrap()}
      onClose={onClose}>
      <TextField
        autoFocus
        control={form.control}
        name="text"
        kind="multiline"
        label={t('yourQuestion')}
        hint={t('askHint')}
      />
    </FormSheet>
  );
}
