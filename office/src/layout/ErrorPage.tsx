import {Button, Center} from '@mantine/core';
import {IconAlertTriangle} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/EmptyState';

export function ErrorPage() {
  const {t} = useTranslation();
  return (
    <Center component="main" mih="100dvh">
      <EmptyState icon={IconAlertTriangle} message={t('pageFailed')}>
        <Button component="a" href={import.meta.env.BASE_URL}>
          {t('backToStart')}
        </Button>
      </EmptyState>
    </Center>
  );
}
