import { lazy, Suspense, type ReactElement } from 'react';
import { SWRConfig } from 'swr';
import { Route, Switch } from 'wouter';

import { BookingFlow } from '@/booking/booking-flow';
import { ErrorBoundary } from '@/layout/error-boundary';
import { LoadingPage } from '@/layout/loading-page';
import { OfflineBanner } from '@/layout/offline-banner';

const LinkFlow = lazy(() => import('@/links/link-flow'));

interface AppProps {
  /** The API responses that the server wrote into the HTML, by SWR key. */
  preloadedData: Record<string, unknown>;
}

export function App({ preloadedData }: AppProps): ReactElement {
  return (
    <SWRConfig value={{ fallback: preloadedData, shouldRetryOnError: false, dedupingInterval: 0 }}>
      <OfflineBanner />
      <ErrorBoundary>
        <Suspense fallback={<LoadingPage />}>
          <Switch>
            <Route path="/book/:slug" nest>
              {({ slug }) => <BookingFlow slug={slug} />}
            </Route>
            <Route path="/m/:token" nest>
              {({ token }) => <LinkFlow key={token} token={token} />}
            </Route>
          </Switch>
        </Suspense>
      </ErrorBoundary>
    </SWRConfig>
  );
}
