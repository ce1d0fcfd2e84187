import { daySchema } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { radii, space, touchSize, typeScale, usePalette, useScheme } from '@/theme';
import type { DateTimeFieldProps } from './date-time-props';
import { useDefaultAction } from './default-action';
import { Field } from './field';

export function DateTimeField({ mode, value, onChange, ...field }: DateTimeFieldProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useScheme();
  const submit = useDefaultAction();
  // A half-typed reading, such as the year 0002, stays in the input until it is whole or focus leaves.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function read(typed: string): void {
    const isWhole = mode === 'time' ? typed !== '' : daySchema.safeParse(typed).success;
    setUnfinished(isWhole ? null : typed);
    if (isWhole) onChange(typed);
  }

  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        disabled={field.disabled}
        value={unfinished ?? value ?? ''}
        onChange={(event) => read(event.target.value)}
        onKeyDown={({ key }) => key === 'Enter' && unfinished === null && submit?.()}
        onBlur={() => setUnfinished(null)}
        style={{
          colorScheme,
          appearance: 'none',
          boxSizing: 'border-box',
          width: '100%',
          minHeight: touchSize.glove,
          paddingInline: `${space.sm + 2}px ${space.xs}px`,
          border: `1px solid ${field.error ? palette.danger : palette.outline}`,
          borderRadius: radii.md,
          background: palette.surface,
          color: palette.text,
          font: `${typeScale.strong.fontSize}px ${typeScale.strong.fontFamily}`,
          opacity: field.disabled ? 0.45 : 1,
        }}
      />
    </Field>
  );
}
