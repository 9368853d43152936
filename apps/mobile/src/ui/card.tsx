import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from './theme.ts';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
}));
