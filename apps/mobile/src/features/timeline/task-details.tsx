import type { Task, Timeline } from '@tavola/domain/coaching';
import { useState, type ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format.ts';
import { sentenceCase } from '../../i18n/sentence-case.ts';
import { useStrings } from '../../i18n/strings.ts';
import { Checkbox } from '../../ui/checkbox.tsx';
import { Text } from '../../ui/text.tsx';
import { space, courseColor } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { StepBody } from '../catalogue/step-body.tsx';
import { StepTimerButton } from '../cooking/step-timer-button.tsx';
import { tick } from './saved-timelines.ts';
import { strings } from './strings.ts';

/** A task's words and its tick. Tapping the words unfolds the whole step. */
export function TaskDetails({ timeline, task }: { timeline: Timeline; task: Task }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const dish = timeline.dishes.find(({ recipeId }) => recipeId === task.dish);
  const step = dish?.steps.find(({ index }) => index === task.stepIndex);
  if (!dish || !step) return null;
  const { label, done, durationMin, handsMin, equipment, keep } = task;
  const facts = format.facts(
    format.duration(durationMin),
    handsMin > 0 && handsMin < durationMin && t('handsOn', { duration: format.duration(handsMin) }),
    equipment !== 'none' && format.equipment(equipment),
    task.parallel && t('parallel'),
  );
  return (
    <View style={styles.task}>
      <View style={styles.head}>
        <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.words}>
          <Text strong color={done ? 'muted' : 'ink'} style={done && styles.struck}>
            {sentenceCase(label)}
          </Text>
          <Text variant="small" color={courseColor[dish.course]}>
            {dish.shortTitle}
          </Text>
          <Text variant="caption" color="muted">
            {facts}
          </Text>
          {keep && <Text variant="caption">{t(`keep.${keep}`)}</Text>}
        </Touchable>
        <Checkbox
          label={t('done', { label })}
          checked={done}
          onChange={(next) => tick(timeline, task.id, next)}
        >
          {null}
        </Checkbox>
      </View>
      {open && <StepBody step={step} />}
      {open && step.timerMinutes !== undefined && (
        <StepTimerButton
          recipeId={dish.recipeId}
          stepIndex={step.index}
          dishTitle={dish.shortTitle}
          stepLabel={label}
          minutes={step.timerMinutes}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  task: { gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
