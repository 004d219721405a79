import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {useServerTime} from '../../../hooks/useServerTime';

const RESEND_DELAY_SECONDS = 60;

/** Counts down from its mounting and from each press. */
export function ResendCodeButton({onResend}: {onResend: () => unknown}) {
  const {t} = useTranslation('auth');
  const now = useServerTime(1000);
  const [sentAt, setSentAt] = useState(now);
  const seconds = RESEND_DELAY_SECONDS - Math.round((now - sentAt) / 1000);

  if (seconds > 0) {
    return (
      <Text tone="muted" align="center" style={styles.countdown}>
        {t('resendIn', {seconds})}
      </Text>
    );
  }
  return (
    <Button
      variant="link"
      label={t('resend')}
      onPress={() => {
        setSentAt(now);
        onResend();
      }}
    />
  );
}

const styles = StyleSheet.create({countdown: {paddingVertical: 11, fontVariant: ['tabular-nums']}});
