import '@/i18n/add-deferred-texts';

import type { ComponentType, ReactElement } from 'react';
import { Redirect, useLocation } from 'wouter';

import { usePrefetch } from '@/hooks/use-prefetch';

import { getRedirectPath } from './get-redirect-path';
import { BlockedStep } from './review/blocked-step';
import { HealthFormStep } from './review/health-form-step';
import { ReviewStep } from './review/review-step';
import { TimeStep } from './time/time-step';
import { useBooking } from './use-booking';
import { CodeStep } from './verification/code-step';
import { DetailsStep } from './verification/details-step';
import { JoinedStep } from './waitlist/joined-step';
import { WaitlistStep } from './waitlist/waitlist-step';

const loadConfirmationPage = (): Promise<unknown> => import('@/links/link-flow');

const stepsByPath: Record<string, ComponentType> = {
  '/time': TimeStep,
  '/waitlist': WaitlistStep,
  '/details': DetailsStep,
  '/code': CodeStep,
  '/review': ReviewStep,
  '/health-form': HealthFormStep,
  '/joined': JoinedStep,
  '/call-us': BlockedStep,
};

/** Every step after the choice of services, as one lazily loaded chunk. */
export default function LaterSteps(): ReactElement {
  const { draft, hasRemovedService } = useBooking();
  const [path] = useLocation();
  usePrefetch(loadConfirmationPage);

  const Step = stepsByPath[path];
  const redirectPath = hasRemovedService ? '/' : getRedirectPath(path, draft);
  if (Step && !redirectPath) return <Step />;
  // Redirect navigates on mount only, and one redirect can lead to another.
  return <Redirect key={path} to={redirectPath ?? '/'} replace />;
}
