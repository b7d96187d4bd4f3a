import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteButton } from '@/components/button';
import { useProfile } from '@/hooks/use-profile';

import { getBookingPath } from './paths';

export function BookAgainButton({ variant }: { variant?: 'secondary' | 'text' }): ReactElement {
  const { t } = useTranslation();
  const { slug } = useProfile();
  return (
    <RouteButton variant={variant} href={getBookingPath(slug)}>
      {t('appointment.bookAgain')}
    </RouteButton>
  );
}
