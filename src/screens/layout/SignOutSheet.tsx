import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {signOut} from '../../features/signOut';
import {useAppDispatch} from '../../hooks/useStore';

export function SignOutSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      worksOffline
      icon="logout"
      title={t('signOutTitle')}
      message={t('signOutMessage')}
      confirmLabel={t('signOut')}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
}
