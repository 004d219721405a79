import {Alert, Button, CopyButton, Group, TextInput} from '@mantine/core';
import type {IssuedApiKey} from '@seamlane/contract/integrations';
import {useTranslation} from 'react-i18next';
import {Section} from '../../components/Page';

interface IssuedKeySectionProps {
  issuedKey: IssuedApiKey;
  onDismiss: () => void;
}

export function IssuedKeySection({issuedKey: {name, token}, onDismiss}: IssuedKeySectionProps) {
  const {t} = useTranslation('integrations');
  return (
    <Section title={name}>
      <Alert color="warning">{t('shownOnce')}</Alert>
      <Group gap="xs">
        <TextInput
          readOnly
          aria-label={t('token')}
          value={token}
          flex="1 1 280px"
          styles={{input: {fontFamily: 'var(--mantine-font-family-monospace)'}}}
          onFocus={event => event.target.select()}
        />
        <CopyButton value={token}>
          {({copied, copy}) => <Button onClick={copy}>{t(copied ? 'copied' : 'copy')}</Button>}
        </CopyButton>
        <Button variant="default" onClick={onDismiss}>
          {t('done')}
        </Button>
      </Group>
    </Section>
  );
}
