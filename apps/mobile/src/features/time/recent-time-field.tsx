import { toInstant, type TimePurpose } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column } from '@/components/ui';
import { useClock } from './clock';
import { TypedTimeField } from './typed-time-field';

interface Props {
  label: string;
  /** Null follows the clock until the user sets a time. */
  value: string | null;
  purpose?: TimePurpose;
  onChange: (instant: string | null) => void;
  error?: string | null;
  hint?: string | null;
}

/** The time of something that happens now, unless the user says otherwise. */
export function RecentTimeField({ value, purpose, onChange, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useClock((clock) => clock.now);
  return (
    <Column gap="xs">
      <TypedTimeField
        {...field}
        value={value ?? toInstant(now)}
        purpose={purpose ?? { kind: 'start' }}
        onChange={(instant) => onChange(instant)}
      />
      {value !== null && (
        <Button kind="plain" size="small" label={t('shift.useNow')} onPress={() => onChange(null)} />
      )}
    </Column>
  );
}
