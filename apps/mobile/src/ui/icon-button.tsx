import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { radius, type ColorName } from './theme.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon glyph={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
