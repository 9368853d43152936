import { useId, useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text, useTypeStyle } from './text.tsx';
import { radius, space, themedStyles, TOUCH_TARGET, useColors } from './theme.ts';

// No `maxLength`: it cuts Japanese off in the middle of a conversion. Check lengths on saving instead.
export interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, 'maxLength' | 'style'> {
  label: string;
  /** Keeps the label for screen readers only, where an icon and a placeholder say enough. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: Glyph;
  trailing?: ReactNode;
}

/** Store what `onChangeText` gives unchanged: rewriting it would break the conversion of Japanese input. */
export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { fontFamily, fontSize } = useTypeStyle('body');
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="small" strong aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && <Icon glyph={icon} color="muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          {...{ 'aria-invalid': error !== undefined, 'aria-describedby': note ? noteId : undefined }}
          placeholderTextColor={colors.muted}
          selectionColor={colors.tomato}
          maxFontSizeMultiplier={2}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontFamily, fontSize }]}
        />
        {trailing}
      </View>
      {note ? (
        <Text
          id={noteId}
          variant="small"
          color={error ? 'tomato' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.ink, outlineWidth: 1, outlineStyle: 'solid', outlineColor: colors.ink },
  invalid: { borderColor: colors.tomato, outlineColor: colors.tomato },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingRight: space.md,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
