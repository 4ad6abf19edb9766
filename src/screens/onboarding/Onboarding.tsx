import { useState, type ReactNode } from 'react';
import { DisclaimerStep } from './DisclaimerStep';
import { FirstGoalStep } from './FirstGoalStep';
import { WelcomeStep } from './WelcomeStep';

export function Onboarding(): ReactNode {
  const [step, setStep] = useState<'welcome' | 'disclaimer' | 'firstGoal'>('welcome');
  switch (step) {
    case 'welcome':
      return <WelcomeStep onNext={() => setStep('disclaimer')} />;
    case 'disclaimer':
      return <DisclaimerStep onBack={() => setStep('welcome')} onNext={() => setStep('firstGoal')} />;
    case 'firstGoal':
      return <FirstGoalStep onBack={() => setStep('disclaimer')} />;
  }
}
