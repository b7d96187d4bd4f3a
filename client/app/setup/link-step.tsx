import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingLinkCard } from '@/app/business/booking-link-card';
import { useShareBookingLink } from '@/app/business/use-share-booking-link';
import { Banner, Button } from '@/components';
import { useSubmit } from '@/hooks';

import { StepScreen, type StepProps } from './step-screen';

export function LinkStep({ onComplete, onBack }: StepProps): ReactNode {
  const { t } = useTranslation();
  const shareLink = useShareBookingLink();
  const { submit, isSubmitting } = useSubmit(onComplete);

  return (
    <StepScreen
      step="link"
      continueLabel={t('setup.openCalendar')}
      secondaryButton={
        <Button
          variant="secondary"
          icon="share"
          label={t('business.link.share')}
          onPress={shareLink}
        />
      }
      isSubmitting={isSubmitting}
      onContinue={submit}
      onBack={onBack}
    >
      <BookingLinkCard />
      <Banner icon="users" message={t('setup.teamHint')} />
    </StepScreen>
  );
}
