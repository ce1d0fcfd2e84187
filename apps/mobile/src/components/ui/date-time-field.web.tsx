import { daySchema, parseClockTime } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { radii, space, touchSize, typeScale, usePalette, useScheme } from '@/theme';
import type { DateTimeFieldProps } from './date-time-props';
import { useDefaultAction } from './default-action';
import { ignoreTapUnderWay } from './double-tap';
import { Field } from './field';
import { TextField } from './text-field';

type Props = Omit<DateTimeFieldProps, 'mode'>;

/** Plain text, because the browser's own time input shows AM and PM wherever the system does. */
function TimeField({ value, onChange, error, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [typing, setTyping] = useState<{ text: string; before: string | null } | null>(null);
  const [unread, setUnread] = useState<string | null>(null);

  function read(text: string): void {
    const before = typing ? typing.before : value;
    setTyping({ text, before });
    setUnread(null);
    // 25:00 must not leave behind the 02:00 that its first digit meant.
    const time = parseClockTime(text) ?? (before === value ? null : before);
    if (time !== null) onChange(time);
  }

  const isUnreadable = typing !== null && typing.text.trim() !== '' && parseClockTime(typing.text) === null;

  function finish(): void {
    if (isUnreadable) {
      setUnread(typing.text);
      ignoreTapUnderWay();
    }
    setTyping(null);
  }

  return (
    <TextField
      {...field}
      inputMode="decimal"
      autoComplete="off"
      selectTextOnFocus
      placeholder={format.clock('––:––')}
      value={typing?.text ?? (value === null ? '' : format.clock(value))}
      error={unread === null ? error : t('keypad.notATime', { typed: unread })}
      onChangeText={read}
      onBlur={finish}
      {...(isUnreadable && { onSubmitEditing: finish })}
    />
  );
}

function DateField({ value, onChange, ...field }: Props): ReactElement {
  const palette = usePalette();
  const colorScheme = useScheme();
  const submit = useDefaultAction();
  // A half-typed date, such as the year 0002, stays in the input until it is whole or focus leaves.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function read(typed: string): void {
    const isWhole = daySchema.safeParse(typed).success;
    setUnfinished(isWhole ? null : typed);
    if (isWhole) onChange(typed);
  }

  return (
    <Field {...field}>
      <input
        type="date"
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
          border: `2px solid ${field.error ? palette.danger : 'transparent'}`,
          borderRadius: radii.md,
          outlineColor: palette.accent,
          background: palette.cell,
          color: palette.text,
          font: `${typeScale.body.fontSize}px ${typeScale.body.fontFamily}`,
          opacity: field.disabled ? 0.45 : 1,
        }}
      />
    </Field>
  );
}

export function DateTimeField({ mode, ...props }: DateTimeFieldProps): ReactElement {
  return mode === 'time' ? <TimeField {...props} /> : <DateField {...props} />;
}
