import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text.tsx';
import { radius, space, themedStyles } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface SegmentedProps<T> {
  /** Names the group for screen readers; put a visible label above it where one is needed. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function Segmented<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="small" strong center color={selected ? 'paper' : 'ink'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.wash },
  segment: { flex: 1, justifyContent: 'center', padding: space.sm, borderRadius: radius.control },
  selected: { backgroundColor: colors.ink },
}));
