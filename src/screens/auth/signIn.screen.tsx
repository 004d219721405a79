import {useSchemaForm} from '@seamlane/client';
import {credentialsSchema} from '@seamlane/contract/sessions';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormError} from '../../components/form/Field';
import {PasswordField, TextField} from '../../components/form/TextField';
import {Column} from '../../components/Layout';
import {Mark} from '../../components/Mark';
import {ScrollBody} from '../../components/ScrollBody';
import {Text} from '../../components/Text';
import {signedIn} from '../../features/authSlice';
import {useAppDispatch} from '../../hooks/useStore';
import {useSignInMutation} from '../../services/sessionApi';

export function SignInScreen() {
  const {t} = useTranslation('auth');
  const dispatch = useAppDispatch();
  const [signIn] = useSignInMutation();
  const form = useSchemaForm(credentialsSchema, {email: '', password: ''});
  const submitForm = form.createSubmitHandler(async body =>
    dispatch(signedIn(await signIn({body}).unwrap())),
  );

  return (
    <ScrollBody>
      <Column align="center">
        <Mark size={72} />
        <Text role="heading" variant="hero">
          Seamlane
        </Text>
        <Text tone="muted">{t('tagline')}</Text>
      </Column>
      <Card>
        <TextField control={form.control} name="email" kind="email" label={t('email')} />
        <PasswordField
          control={form.control}
          name="password"
          label={t('password')}
          onSubmitEditing={submitForm}
        />
        <FormError control={form.control} />
        <Button label={t('signIn')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
      </Card>
    </ScrollBody>
  );
}
