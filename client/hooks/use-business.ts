import type { Business } from '@/services/api/generated/api';

import { createRequiredContext } from './create-required-context';

/** The session's business. It is loaded before any Setup or signed-in screen renders. */
export const [BusinessContext, useBusiness] = createRequiredContext<Business>('BusinessContext');
