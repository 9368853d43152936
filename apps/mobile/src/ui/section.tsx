import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { space } from './theme.ts';

interface SectionProps {
  title: string;
  detail?: string;
  /** A control beside the title. */
  action?: ReactNode;
  /** Space between the children. Rows need none. */
  gap?: number;
  children: ReactNode;
}

export function Section({ title, detail, action, gap = 0, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="heading" level={2} style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {detail ? (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      ) : null}
      <View style={{ gap }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  title: { flexShrink: 1 },
});
