import {Button, Skeleton, Stack} from '@mantine/core';
import {useErrorText} from '@seamlane/client';
import {IconCloudExclamation} from '@tabler/icons-react';
import {range} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

interface QueryViewProps<Data> {
  query: {data: Data | undefined; error: unknown; refetch: () => unknown};
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, failed or loaded state. */
export function QueryView<Data>({query, children}: QueryViewProps<Data>) {
  const {t} = useTranslation();
  const {describeFailure} = useErrorText();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return (
      <EmptyState icon={IconCloudExclamation} message={describeFailure(query.error)}>
        <Button variant="light" onClick={() => query.refetch()}>
          {t('tryAgain')}
        </Button>
      </EmptyState>
    );
  }
  return (
    <Stack role="progressbar" aria-label={t('loading')} gap="sm">
      {range(5).map(index => (
        <Skeleton key={index} h={44} />
      ))}
    </Stack>
  );
}
