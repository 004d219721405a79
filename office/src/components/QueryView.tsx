import {Button, Skeleton, Stack} from '@mantine/core';
import {isApiFailure, useErrorText} from '@seamlane/client';
import {IconCloudExclamation, IconZoomQuestion} from '@tabler/icons-react';
import {range} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {EmptyState} from './EmptyState';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, failed or loaded state. */
export function QueryView<Data>({query, children}: QueryViewProps<Data>) {
  const {t} = useTranslation();
  const {describeFailure} = useErrorText();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (isApiFailure(query.error) && query.error.code === 'not_found') {
    return (
      <EmptyState icon={IconZoomQuestion} message={describeFailure(query.error)}>
        <Button variant="light" component={Link} to="/">
          {t('backToStart')}
        </Button>
      </EmptyState>
    );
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
