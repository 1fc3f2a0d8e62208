import { useState, type ReactElement } from 'react';

import { BusinessStep } from '../../components/onboarding/BusinessStep';
import { ChannelStep } from '../../components/onboarding/ChannelStep';
import { ToneStep } from '../../components/onboarding/ToneStep';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Opens at the step stored on the server. Completing a step stores the next; going back does not. */
export function OnboardingScreen(): ReactElement {
  const { business } = useCurrentUser();
  const [step, setStep] = useState(business.onboardingStep);

  if (step === 'business') return <BusinessStep onComplete={() => setStep('channel')} />;
  if (step === 'channel') {
    return <ChannelStep onBack={() => setStep('business')} onComplete={() => setStep('tone')} />;
  }
  return <ToneStep onBack={() => setStep('channel')} />;
}
