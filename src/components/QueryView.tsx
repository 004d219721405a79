import {isApiFailure, useErrorText} from '@seamlane/client';
import {isRetryable} from '@seamlane/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {RowsSkeleton} from './Skeleton';

export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, failed or loaded state. Cached data stays visible unless the server refuses it. */
export function QueryView<Data>({
  query,
  skeleton = <RowsSkeleton />,
  children,
}: QueryViewProps<Data>) {
  const {t} = useTranslation();
  const {describeFailure} = useErrorText();
  const {currentData, error, isFetching, refetch} = query;

  if (isApiFailure(error) && !isRetryable(error)) {
    return <EmptyState icon="eye-off-outline" message={describeFailure(error)} />;
  }
  if (currentData !== undefined) {
    return children(currentData);
  }
  if (error && !isFetching) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        message={describeFailure(error)}
        action={{label: t('tryAgain'), onPress: refetch}}
      />
    );
  }
  return skeleton;
}
