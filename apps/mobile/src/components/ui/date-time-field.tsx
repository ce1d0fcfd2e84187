import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '@/i18n/format';
import { useScheme } from '@/theme';
import { Button } from './button';
import type { DateTimeFieldProps } from './date-time-props';
import { Field, useInputStyles } from './field';
import { Icon } from './icon';
import { Fill } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

// The picker runs in UTC, where no clock change can skip or repeat a reading.
const toPickerDate = (mode: 'date' | 'time', value: string | null): Date =>
  mode === 'time' ? new Date(`2001-01-01T${value ?? '12:00'}:00Z`) : new Date(value ?? Date.now());

const fromPickerDate = (mode: 'date' | 'time', date: Date): string =>
  mode === 'time' ? date.toISOString().slice(11, 16) : date.toISOString().slice(0, 10);

export function DateTimeField({ mode, value, onChange, ...field }: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useInputStyles();
  const scheme = useScheme();
  const [spinning, setSpinning] = useState<Date | null>(null);
  const shown =
    value === null ? t('common.choose') : mode === 'time' ? format.clock(value) : format.day(value);
  const picker = { mode, timeZoneName: 'UTC' };

  function open(): void {
    const start = toPickerDate(mode, value);
    if (Platform.OS !== 'android') return setSpinning(start);
    DateTimePickerAndroid.open({
      ...picker,
      value: start,
      is24Hour: true,
      onValueChange: (_, date) => onChange(fromPickerDate(mode, date)),
    });
  }

  function accept(date: Date): void {
    setSpinning(null);
    onChange(fromPickerDate(mode, date));
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        disabled={field.disabled}
        onPress={open}
        style={[styles.box, Boolean(field.error) && styles.invalid]}
      >
        <Fill>
          <Text variant="amount" tone={value === null ? 'secondary' : 'text'}>
            {shown}
          </Text>
        </Fill>
        <Icon name={mode === 'time' ? 'time-outline' : 'calendar-outline'} />
      </Touchable>
      {spinning && (
        <Sheet title={field.label} onClose={() => setSpinning(null)}>
          <DateTimePicker
            {...picker}
            value={spinning}
            display="spinner"
            locale={format.locale}
            themeVariant={scheme}
            onValueChange={(_, date) => setSpinning(date)}
          />
          <Button label={t('common.done')} onPress={() => accept(spinning)} />
        </Sheet>
      )}
    </Field>
  );
}
