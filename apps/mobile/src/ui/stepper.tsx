import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { common } from '../i18n/common.ts';
import { useStrings } from '../i18n/strings.ts';
import { IconButton } from './icon-button.tsx';
import { Text } from './text.tsx';
import { radius, space, themedStyles } from './theme.ts';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  /** The value with its unit, where the bare number would not do. */
  valueText?: string;
}

/** A labelled row with minus and plus buttons, named "Decrease {label}" and "Increase {label}". */
export function Stepper({ label, value, min, max, step = 1, onChange, valueText }: StepperProps): ReactNode {
  const t = useStrings(common);
  const styles = useStyles();
  const name = { label: label.toLowerCase() };
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.control}>
        <IconButton
          icon={Minus}
          label={t('decrease', name)}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text strong tabular center aria-live="polite" style={styles.value}>
          {valueText ?? value}
        </Text>
        <IconButton
          icon={Plus}
          label={t('increase', name)}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  label: { flexShrink: 1 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.wash,
  },
  value: { minWidth: 48 },
}));
