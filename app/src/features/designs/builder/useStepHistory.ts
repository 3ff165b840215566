import { useCallback, useState } from 'react';
import { useHardwareBack } from '../../../platform/useHardwareBack';
import type { StepName } from './steps';

/** Wraps `showStep`, so that Android's Back revisits each earlier step before it leaves the screen. */
export function useStepHistory(
  currentStep: StepName,
  showStep: (step: StepName) => void,
): (step: StepName) => void {
  const [visitedSteps, setVisitedSteps] = useState<StepName[]>([]);
  const previousStep = visitedSteps.at(-1);

  useHardwareBack(previousStep !== undefined, () => {
    setVisitedSteps(visitedSteps.slice(0, -1));
    if (previousStep) showStep(previousStep);
  });

  return useCallback(
    (nextStep) => {
      setVisitedSteps((steps) => [...steps, currentStep].filter((step) => step !== nextStep));
      showStep(nextStep);
    },
    [currentStep, showStep],
  );
}
