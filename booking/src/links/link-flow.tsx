import '@/i18n/add-deferred-texts';

import type { ComponentType, ReactElement } from 'react';
import useSWR from 'swr';

import type { LinkKind } from '@/api/generated/schema';
import { getLink } from '@/api/link-api';
import { ProfileContext } from '@/hooks/use-profile';
import { QueryFallback } from '@/layout/query-fallback';

import { AppointmentLink } from './appointment/appointment-link';
import { FormLink } from './form-link';
import type { LinkProps } from './link-props';
import { OfferLink } from './offer/offer-link';
import { OptOutLink } from './opt-out-link';
import { ReceiptLink } from './receipt-link';

const pagesByKind: Record<LinkKind, ComponentType<LinkProps>> = {
  appointment: AppointmentLink,
  waitlist_offer: OfferLink,
  form: FormLink,
  receipt: ReceiptLink,
  opt_out: OptOutLink,
};

/** The routes under `/m/{token}`. Opening one changes nothing. */
export default function LinkFlow({ token }: LinkProps): ReactElement {
  const linkQuery = useSWR(`link:${token}`, () => getLink(token), { revalidateIfStale: false });
  if (!linkQuery.data) return <QueryFallback query={linkQuery} />;
  const LinkPage = pagesByKind[linkQuery.data.kind];
  return (
    <ProfileContext value={linkQuery.data.business}>
      <LinkPage token={token} />
    </ProfileContext>
  );
}
