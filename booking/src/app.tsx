import { lazy, Suspense, type ReactElement } from 'react';
import { SWRConfig } from 'swr';
import { Route, Switch } from 'wouter';

import type { PublicBusiness } from '@/api/generated/schema';
import { BookingFlow } from '@/booking/booking-flow';
import { ErrorBoundary } from '@/layout/error-boundary';
import { LoadingPage } from '@/layout/loading-page';
import { OfflineBanner } from '@/layout/offline-banner';

const LinkFlow = lazy(() => import('@/links/link-flow'));

interface AppProps {
  /** The business that the server wrote into the HTML of a booking page. */
  embeddedBusiness?: PublicBusiness;
}

export function App({ embeddedBusiness }: AppProps): ReactElement {
  return (
    <SWRConfig value={{ shouldRetryOnError: false, dedupingInterval: 0 }}>
      <OfflineBanner />
      <ErrorBoundary>
        <Suspense fallback={<LoadingPage />}>
          <Switch>
            <Route path="/book/:slug" nest>
              {({ slug }) => <BookingFlow slug={slug} embeddedBusiness={embeddedBusiness} />}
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
