import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { BookingRulesFields } from '@/app/business/booking-rules-fields';
import { useBusiness, useGuardedClose, useSubmit } from '@/hooks';
import { useUpdateBookingRulesMutation, type BookingRules } from '@/services/api/generated/api';

import { StepScreen, type StepProps } from './step-screen';

export function RulesStep({ onComplete, onBack }: Required<StepProps>): ReactNode {
  const form = useForm({ defaultValues: useBusiness().bookingRules });
  const goBack = useGuardedClose(form.formState.isDirty, onBack);
  const [updateRules] = useUpdateBookingRulesMutation();
  const { submit, isSubmitting } = useSubmit((bookingRules: BookingRules) =>
    updateRules({ bookingRules }).unwrap().then(onComplete),
  );

  return (
    <StepScreen
      step="rules"
      isSubmitting={isSubmitting}
      onContinue={form.handleSubmit(submit)}
      onBack={goBack}
    >
      <BookingRulesFields control={form.control} />
    </StepScreen>
  );
}
