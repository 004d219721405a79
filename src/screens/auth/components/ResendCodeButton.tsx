import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useServerTime} from '../../../hooks/useServerTime';

const RESEND_DELAY_SECONDS = 60;

/** Counts down from its mounting and from each press. */
export function ResendCodeButton({onResend}: {onResend: () => unknown}) {
  const {t} = useTranslation('auth');
  const now = useServerTime(1000);
  const [sentAt, setSentAt] = useState(now);
  const seconds = RESEND_DELAY_SECONDS - Math.round((now - sentAt) / 1000);

  return (
    <Button
      variant="link"
      label={seconds > 0 ? t('resendIn', {seconds}) : t('resend')}
      disabled={seconds > 0}
      onPress={() => {
        setSentAt(now);
        onResend();
      }}
    />
  );
}
