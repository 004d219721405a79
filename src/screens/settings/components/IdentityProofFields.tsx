import {useErrorText} from '@seamlane/client';
import {CODE_LENGTH, type IdentityProof} from '@seamlane/contract/accounts';
import {useFormContext, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/form/Field';
import {PasswordField} from '../../../components/form/TextField';
import {Column} from '../../../components/Layout';
import {useSession} from '../../../context/sessionContext';
import {useRequestConfirmationCodeMutation} from '../../../services/accountsApi';
import {CodeField} from '../../auth/components/CodeField';
import {ResendCodeButton} from '../../auth/components/ResendCodeButton';
import {useHasPassword} from '../useHasPassword';

/** Asks for the current password or a mailed code. It fills `proofKind` and `proof` of the enclosing `FormProvider`. */
export function IdentityProofFields() {
  const {t} = useTranslation(['settings', 'auth']);
  const {describeFailure} = useErrorText();
  const {email} = useSession().user;
  const hasPassword = useHasPassword();
  const [requestCode, {isLoading, error}] = useRequestConfirmationCodeMutation();
  const {control, setValue, resetField} = useFormContext<IdentityProof>();
  const proofKind = useWatch({control, name: 'proofKind'});
  const {errors} = useFormState({control});

  async function sendCode() {
    const result = await requestCode();
    if (!result.error) {
      resetField('proof');
      setValue('proofKind', 'code');
    }
  }

  return (
    <Column gap={4}>
      {proofKind === 'code' && (
        <>
          <CodeField
            control={control}
            name="proof"
            label={t('auth:code')}
            hint={t('auth:codeSentTo', {email, length: CODE_LENGTH})}
          />
          <ResendCodeButton onResend={sendCode} />
        </>
      )}
      {proofKind === 'password' && hasPassword && (
        <>
          <PasswordField control={control} name="proof" label={t('auth:currentPassword')} />
          <Button
            variant="link"
            label={t('useCodeInstead')}
            isLoading={isLoading}
            onPress={sendCode}
          />
        </>
      )}
      {proofKind === 'password' && !hasPassword && (
        <Field
          label={t('auth:code')}
          hint={t('codeConfirmsIdentity', {email})}
          error={errors.proof?.message}>
          <Button
            variant="secondary"
            label={t('auth:sendCode')}
            isLoading={isLoading}
            onPress={sendCode}
          />
        </Field>
      )}
      {error && <Banner tone="danger" message={describeFailure(error)} />}
    </Column>
  );
}
