import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from './theme.ts';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button unless told otherwise, thumb-sized, and visibly pressed. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  // react-native-web presses on Space only for buttons, but ticks and radios are expected to answer to it too.
  const spaceKey = Platform.OS === 'web' &&
    role !== 'button' &&
    !disabled && {
      onKeyDown: (event: { nativeEvent: { key: string }; preventDefault: () => void }) => {
        if (event.nativeEvent.key !== ' ') return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      {...spaceKey}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
