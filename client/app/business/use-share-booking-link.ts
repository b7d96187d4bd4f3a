import { useTranslation } from 'react-i18next';

import { useBusiness, useDevice, useSubmit } from '@/hooks';

/** Returns a function that opens the share sheet with an invitation in the clients' language. */
export function useShareBookingLink(): () => Promise<void> {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { bookingUrl, profile } = useBusiness();
  const invitation = t('business.link.invitation', {
    name: profile.name,
    url: bookingUrl,
    lng: profile.language,
  });

  return useSubmit(() => system.shareText(invitation)).submit;
}
