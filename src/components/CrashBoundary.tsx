import type {PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {useServices} from '../context/servicesContext';
import {useTheme} from '../context/themeContext';
import {EmptyState} from './EmptyState';
import {Column} from './Layout';

function CrashNotice({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  return (
    <Column flex={1} style={{backgroundColor: useTheme().colors.page}}>
      <EmptyState
        icon="alert-circle-outline"
        message={t('screenCrashed')}
        action={{label: t('backToStart'), onPress: resetErrorBoundary}}
      />
    </Column>
  );
}

/** Reports a rendering error and offers to mount `children` again. */
export function CrashBoundary({onReset, children}: PropsWithChildren<{onReset: () => void}>) {
  const {crashReporter} = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashNotice}
      onError={error => crashReporter.reportError(error)}
      onReset={onReset}>
      {children}
    </ErrorBoundary>
  );
}
