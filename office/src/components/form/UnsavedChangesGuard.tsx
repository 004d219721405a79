import {Button, Group, Text} from '@mantine/core';
import {useWindowEvent} from '@mantine/hooks';
import {useTranslation} from 'react-i18next';
import {useBlocker} from 'react-router';
import {Dialog} from '../Dialog';

/** Asks before the user leaves the page while `hasChanges` is true. */
export function UnsavedChangesGuard({hasChanges}: {hasChanges: boolean}) {
  const {t} = useTranslation();
  const blocker = useBlocker(hasChanges);
  useWindowEvent('beforeunload', event => {
    if (hasChanges) {
      event.preventDefault();
    }
  });

  return (
    blocker.state === 'blocked' && (
      <Dialog title={t('discardTitle')} onClose={blocker.reset}>
        <Text>{t('discardMessage')}</Text>
        <Group justify="flex-end" mt="md">
          <Button variant="default" onClick={blocker.reset}>
            {t('keepEditing')}
          </Button>
          <Button color="danger" onClick={blocker.proceed}>
            {t('discard')}
          </Button>
        </Group>
      </Dialog>
    )
  );
}
