import type { ReactNode } from 'react';
import { radius, space, TOUCH_TARGET, useColors, useIsDark } from '../ui/theme.ts';
import type { DateTimeFieldProps } from './date-time-field-props.ts';

const asTyped = (date: Date): string =>
  new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);

export function DateTimeField({ label, value, onChange }: DateTimeFieldProps): ReactNode {
  const colors = useColors();
  const isDark = useIsDark();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      max="2999-12-31T23:59"
      value={value ? asTyped(value) : ''}
      onChange={({ target }) =>
        onChange(Number.isNaN(Date.parse(target.value)) ? null : new Date(target.value))
      }
      style={{
        minHeight: TOUCH_TARGET,
        padding: `0 ${space.md}px`,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.control,
        background: colors.card,
        color: colors.ink,
        colorScheme: isDark ? 'dark' : 'light',
        font: '17px system-ui, sans-serif',
      }}
    />
  );
}
