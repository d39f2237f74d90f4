import type { ReactElement, ReactNode } from 'react';
import { useIsOffline, useLocation } from 'react-admin';
import { ErrorBoundary } from 'react-error-boundary';
import { getErrorText } from '../api/error-texts';
import { ErrorState } from '../components/feedback/ErrorState';

/** Retries by reloading, because `lazy` keeps the rejection of a script that failed to download. */
function RecoveryPage(): ReactElement {
  const isOffline = useIsOffline();
  const code = isOffline ? 'network_error' : 'render_failed';
  return (
    <ErrorState
      error={new Error(getErrorText({ code }))}
      onRetry={() => !isOffline && window.location.reload()}
    />
  );
}

/** Replaces a page that fails to render, and keeps the menu usable. */
export function PageErrorBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { pathname } = useLocation();
  return (
    <ErrorBoundary FallbackComponent={RecoveryPage} resetKeys={[pathname]}>
      {children}
    </ErrorBoundary>
  );
}
