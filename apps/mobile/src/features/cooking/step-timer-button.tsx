import type { ReactNode } from 'react';

interface StepTimerButtonProps {
  recipeId: string;
  stepIndex: number;
  /** The dish and the step in the cook's language, to name the timer. */
  dishTitle: string;
  stepLabel: string;
  minutes: number;
}

export function StepTimerButton(_props: StepTimerButtonProps): ReactNode {
  return null;
}
