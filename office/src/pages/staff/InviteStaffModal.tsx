import {useLanguage, useSchemaForm} from '@seamlane/client';
import {LANGUAGES} from '@seamlane/contract';
import {staffInvitationSchema, staffRoutes, type StaffInvitation} from '@seamlane/contract/staff';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {SelectField, TextField} from '../../components/form/fields';
import {FormModal} from '../../components/form/FormModal';
import {showToast} from '../../components/toasts';

export function InviteStaffModal({onClose}: {onClose: () => void}) {
  const {t} = useTranslation(['staff', 'auth', 'labels']);
  const invitation = useRouteMutation(staffRoutes.inviteStaff);
  const form = useSchemaForm(staffInvitationSchema, {name: '', email: '', language: useLanguage()});

  async function sendInvitation(body: StaffInvitation) {
    await invitation.mutateAsync({body});
    showToast('success', t('invitationSent', {email: body.email}));
  }

  return (
    <FormModal
      form={form}
      title={t('invite')}
      submitLabel={t('sendInvitation')}
      onSubmit={sendInvitation}
      onClose={onClose}>
      <TextField control={form.control} name="name" label={t('name')} data-autofocus />
      <TextField control={form.control} name="email" label={t('auth:email')} inputMode="email" />
      <SelectField
        control={form.control}
        name="language"
        label={t('language')}
        options={LANGUAGES.map(value => ({value, label: t(`labels:language.${value}`)}))}
      />
    </FormModal>
  );
}
