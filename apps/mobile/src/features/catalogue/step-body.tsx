import type { DishStep } from '@tavola/domain/catalogue';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format.ts';
import { useStrings } from '../../i18n/strings.ts';
import { Text } from '../../ui/text.tsx';
import { space, themedStyles, useColors } from '../../ui/theme.ts';
import { strings } from './strings.ts';

const ASIDES = [
  { field: 'cue', color: 'basil' },
  { field: 'why', color: 'cobalt' },
  { field: 'rescue', color: 'saffron' },
] as const;

interface StepBodyProps {
  step: DishStep;
  /** For reading from across the worktop. */
  large?: boolean;
}

/** Everything that a step says, apart from its label and its timer. */
export function StepBody({ step, large }: StepBodyProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const styles = useStyles();
  const colors = useColors();
  const facts = format.facts(
    format.duration(step.durationMin),
    step.handsMin > 0 &&
      step.handsMin < step.durationMin &&
      t('handsOn', { duration: format.duration(step.handsMin) }),
    step.ovenC === undefined
      ? step.equipment !== 'none' && format.equipment(step.equipment)
      : t('ovenAt', { degrees: step.ovenC }),
    step.batches !== undefined && t('batches', { count: step.batches }),
  );
  return (
    <View style={styles.body}>
      <Text variant="small" color="muted" tabular>
        {facts}
      </Text>
      <Text style={large && styles.large}>{step.text}</Text>
      {ASIDES.map(({ field, color }) =>
        step[field] ? (
          <View key={field} style={[styles.aside, { borderLeftColor: colors[color] }]}>
            <Text variant="eyebrow" color={color}>
              {t(field)}
            </Text>
            <Text variant={large ? 'body' : 'small'}>{step[field]}</Text>
          </View>
        ) : null,
      )}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  body: { gap: space.sm },
  large: { fontSize: 21, lineHeight: 34 },
  aside: { gap: 2, marginTop: space.xs, paddingLeft: space.md, borderLeftWidth: 2 },
}));
