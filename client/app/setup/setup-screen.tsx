import { useState, type ReactNode } from 'react';

import { useBusiness } from '@/hooks';
import { useUpdateSetupStepMutation, type SetupStep } from '@/services/api/generated/api';

import { HoursStep } from './hours-step';
import { LinkStep } from './link-step';
import { RulesStep } from './rules-step';
import { ServicesStep } from './services-step';

/** The Setup wizard. The server stores its step, so it resumes on any device. */
export function SetupScreen(): ReactNode {
  const business = useBusiness();
  const [step, setStep] = useState<SetupStep | 'link'>(business.setupStep);
  const [updateSetupStep] = useUpdateSetupStepMutation();

  async function advanceTo(setupStep: SetupStep): Promise<void> {
    await updateSetupStep({ setupStepInput: { setupStep } }).unwrap();
    setStep(setupStep);
  }

  switch (step) {
    case 'services':
      return <ServicesStep onComplete={() => advanceTo('hours')} />;
    case 'hours':
      return <HoursStep onBack={() => setStep('services')} onComplete={() => advanceTo('rules')} />;
    case 'rules':
      return <RulesStep onBack={() => setStep('hours')} onComplete={async () => setStep('link')} />;
    default:
      return <LinkStep onBack={() => setStep('rules')} onComplete={() => advanceTo('done')} />;
  }
}
