import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './row.tsx';
import { radius, themedStyles } from './theme.ts';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so a wet thumb cannot miss it. */
export function SwitchRow({ label, detail, value, onChange, disabled }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row
      role="switch"
      aria-checked={value}
      title={label}
      detail={detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.basil },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.card },
}));
