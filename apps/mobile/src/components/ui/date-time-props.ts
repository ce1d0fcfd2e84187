import type { FieldProps } from './field';

/** Values are plain clock readings, `YYYY-MM-DD` or `HH:mm`, in no zone. */
export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  value: string | null;
  onChange: (value: string) => void;
}
