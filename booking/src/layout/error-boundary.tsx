import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { createClientError } from '@/api/api-error';

import { ErrorPage } from './error-page';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Offers a reload after a render error, or after a lazily loaded chunk failed to download. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    const error = createClientError(navigator.onLine ? 'unexpected' : 'offline');
    return <ErrorPage error={error} onRetry={() => location.reload()} />;
  }
}
