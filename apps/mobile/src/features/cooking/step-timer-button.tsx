import { MINUTE_MS } from '@tavola/domain/coaching';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useHasRow } from 'tinybase/ui-react';
import { useFormat } from '../../i18n/format.ts';
import { useStrings } from '../../i18n/strings.ts';
import { Button } from '../../ui/button.tsx';
import { showToast } from '../../ui/toast.tsx';
import { strings } from './strings.ts';
import { timerStore } from './timers.ts';

interface StepTimerButtonProps {
  recipeId: string;
  stepIndex: number;
  /** The dish and the step in the cook's language, to name the timer. */
  dishTitle: string;
  stepLabel: string;
  minutes: number;
}

export function StepTimerButton({
  recipeId,
  stepIndex,
  dishTitle,
  stepLabel,
  minutes,
}: StepTimerButtonProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const id = `${recipeId}:${stepIndex}`;
  const running = useHasRow('timers', id, timerStore);
  function start(): void {
    timerStore.setRow('timers', id, {
      name: format.facts(stepLabel, dishTitle),
      endsAt: Date.now() + minutes * MINUTE_MS,
    });
    showToast(t('keepOpen'));
  }
  return (
    <Button
      variant="secondary"
      icon={Timer}
      label={t('start', { duration: format.duration(minutes) })}
      disabled={running}
      onPress={start}
    />
  );
}
