export interface DateTimeFieldProps {
  label: string;
  /** Null while what is typed is not a whole date and time. */
  value: Date | null;
  onChange: (value: Date | null) => void;
}
