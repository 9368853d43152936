import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { radius, space, themedStyles } from './theme.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  selected?: boolean;
  /** `radio` inside a `radiogroup`, `checkbox` for a toggle, `button` when it acts or opens something. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: Glyph;
  trailingIcon?: Glyph;
}

export function Chip({
  label,
  selected = false,
  role = 'button',
  icon,
  trailingIcon,
  style,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = selected ? 'paper' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      {...props}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon glyph={icon} size={16} color={color} />}
        <Text variant="small" strong color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon glyph={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
  label: { flexShrink: 1 },
}));
