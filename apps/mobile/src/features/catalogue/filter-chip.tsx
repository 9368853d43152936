import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n/strings.ts';
import { CheckMark } from '../../ui/checkbox.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Row } from '../../ui/row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { strings } from './strings.ts';

interface FilterChipProps<T> {
  label: string;
  /** What leaving the filter off is called. */
  anyLabel: string;
  options: { value: T; label: string }[];
  value: T | undefined;
  onChange: (value: T | undefined) => void;
}

/** A chip that shows a filter's value, and opens a sheet to change it. */
export function FilterChip<T extends string | number>({
  label,
  anyLabel,
  options,
  value,
  onChange,
}: FilterChipProps<T>): ReactNode {
  const t = useStrings(strings);
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  const choose = (next: T | undefined): void => {
    onChange(next);
    setOpen(false);
  };
  return (
    <>
      <Chip
        label={chosen ?? label}
        aria-label={t('labelled', { label: label, value: chosen ?? anyLabel })}
        selected={chosen !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={label}>
          {[{ value: undefined, label: anyLabel }, ...options].map((option) => (
            <Row
              key={option.label}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              trailing={<CheckMark round checked={option.value === value} />}
              onPress={() => choose(option.value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
