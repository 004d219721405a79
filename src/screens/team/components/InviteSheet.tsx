import {useLanguage, useSchemaForm} from '@seamlane/client';
import {LANGUAGES} from '@seamlane/contract';
import {invitationInputSchema, type InvitationInput} from '@seamlane/contract/team';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Checkbox} from '../../../components/form/Checkbox';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {showToast} from '../../../components/Toast';
import {useInviteMemberMutation} from '../../../services/teamApi';

export function InviteSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation(['team', 'auth', 'labels']);
  const [inviteMember] = useInviteMemberMutation();
  const form = useSchemaForm(invitationInputSchema, {
    email: '',
    seesAllOrders: false,
    language: useLanguage(),
  });
  const {field: allOrdersField} = useController({control: form.control, name: 'seesAllOrders'});

  async function sendInvitation(body: InvitationInput) {
    await inviteMember({body}).unwrap();
    showToast('success', t('invitationSent'), body.email);
  }

  return (
    <FormSheet
      form={form}
      icon="account-plus-outline"
      title={t('invite')}
      submitLabel={t('sendInvitation')}
      onSubmit={sendInvitation}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('auth:email')}
        hint={t('memberRights')}
        autoFocus
      />
      <ChoiceField
        control={form.control}
        name="language"
        label={t('invitationLanguage')}
        options={LANGUAGES.map(value => ({value, label: t(`labels:language.${value}`)}))}
      />
      <Checkbox
        label={t('allOrders')}
        detail={t('allOrdersHint')}
        isChecked={allOrdersField.value}
        onChange={allOrdersField.onChange}
      />
    </FormSheet>
  );
}
