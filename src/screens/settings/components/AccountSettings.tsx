import {useSchemaForm} from '@seamlane/client';
import {accountNameSchema} from '@seamlane/contract/accounts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {LinkRow, SettingsGroup} from '../../../components/SettingsGroup';
import {useSession} from '../../../context/sessionContext';
import {useUpdateAccountMutation} from '../../../services/accountsApi';
import {useHasPassword} from '../useHasPassword';
import {PasswordSheet} from './PasswordSheet';

function NameSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation(['settings', 'auth', 'common']);
  const [updateAccount] = useUpdateAccountMutation();
  const form = useSchemaForm(accountNameSchema, {name: useSession().user.name});
  return (
    <FormSheet
      form={form}
      icon="account-edit-outline"
      title={t('changeName')}
      submitLabel={t('common:save')}
      onSubmit={body => updateAccount({body}).unwrap()}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('auth:name')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
      />
    </FormSheet>
  );
}

export function AccountSettings() {
  const {t} = useTranslation(['settings', 'auth']);
  const {user} = useSession();
  const passwordTitle = t(useHasPassword() ? 'auth:changePassword' : 'setPassword');
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SettingsGroup title={t('account')}>
        <LinkRow
          icon="account-outline"
          title={user.name}
          hint={user.email}
          onPress={() => setOpenSheet('name')}
        />
        <LinkRow
          icon="lock-outline"
          title={passwordTitle}
          onPress={() => setOpenSheet('password')}
        />
      </SettingsGroup>
      {openSheet === 'name' && <NameSheet onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet title={passwordTitle} onClose={closeSheet} />}
    </>
  );
}
