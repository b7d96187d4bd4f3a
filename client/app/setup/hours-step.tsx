import { useState, type ReactNode } from 'react';

import { WeeklyHoursEditor } from '@/app/business/weekly-hours-editor';
import { useBusiness, useGuardedClose, useSubmit } from '@/hooks';
import { useUpdateBusinessHoursMutation, type WeeklyHours } from '@/services/api/generated/api';

import { StepScreen, type StepProps } from './step-screen';

export function HoursStep({ onComplete, onBack }: Required<StepProps>): ReactNode {
  const business = useBusiness();
  const [editedHours, setEditedHours] = useState<WeeklyHours>();
  const weeklyHours = editedHours ?? business.weeklyHours;
  const goBack = useGuardedClose(editedHours !== undefined, onBack);
  const [updateHours] = useUpdateBusinessHoursMutation();
  const { submit, isSubmitting } = useSubmit(() =>
    updateHours({ weeklyHours }).unwrap().then(onComplete),
  );

  return (
    <StepScreen step="hours" isSubmitting={isSubmitting} onContinue={submit} onBack={goBack}>
      <WeeklyHoursEditor value={weeklyHours} onChange={setEditedHours} />
    </StepScreen>
  );
}
