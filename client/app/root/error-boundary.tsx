import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorState, Screen } from '@/components';

interface ErrorBoundaryState {
  error: Error | null;
}

/** Replaces a tree that failed to render with an error screen that can mount it again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Screen header="none">
        <ErrorState error={this.state.error} onRetry={() => this.setState({ error: null })} />
      </Screen>
    );
  }
}
