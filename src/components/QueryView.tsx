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

/** Returns whether the server refused a request, so that a retry would fail too. */
export function isRefusal(error: unknown): boolean {
  return isApiFailure(error) && !isRetryable(error);
}

export function RefusedState({error}: {error: unknown}) {
  const {describeFailure} = useErrorText();
  return <EmptyState icon="eye-off-outline" message={describeFailure(error)} />;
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

  if (isRefusal(error)) {
    return <RefusedState error={error} />;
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
