import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { space, themedStyles, type ColorName } from './theme.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

interface RowProps extends Partial<Omit<TouchableProps, 'children'>> {
  title: string;
  detail?: string;
  /** Text at the right-hand end. */
  value?: string;
  color?: ColorName;
  icon?: Glyph;
  leading?: ReactNode;
  /** Takes the place of the chevron. It must not be a control if the row itself is one. */
  trailing?: ReactNode;
}

/** One line of a list over a hairline. With `onPress` it is a button. */
export function Row({
  title,
  detail,
  value,
  color,
  icon,
  leading,
  trailing,
  onPress,
  style,
  ...props
}: RowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <Icon glyph={icon} color={color ?? 'muted'} /> : leading}
      <View style={styles.texts}>
        <Text color={color}>{title}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="muted" tabular style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? onPress && <Icon glyph={ChevronRight} color="outline" /> : trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable {...props} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
}));
