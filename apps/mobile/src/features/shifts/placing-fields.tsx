import { DAY_MS, type Shift } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField, Fill, Inline } from '@/components/ui';
import { RegisterField } from '@/features/pickers/register-field';
import { useFormat } from '@/i18n/format';

export type Placing = Partial<Pick<Shift, 'siteId' | 'vehicleId'>>;

interface Props extends Placing {
  day: string;
  onMove: (days: number) => void;
  onChange: (changes: Placing) => void;
  siteError?: string | null;
  disabled?: boolean;
}

/** A shift's day, site and vehicle. */
export function PlacingFields(props: Props): ReactElement {
  const { day, siteId = null, vehicleId = null, onMove, onChange, siteError, disabled } = props;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('entry.day')}
        value={day}
        hint={format.day(day)}
        disabled={disabled}
        onChange={(chosen) => onMove((Date.parse(chosen) - Date.parse(day)) / DAY_MS)}
      />
      <Inline top wrap>
        <Fill min={140}>
          <RegisterField
            entity="site"
            value={siteId}
            error={siteError}
            disabled={disabled}
            onChange={(id) => onChange({ siteId: id })}
          />
        </Fill>
        <Fill min={140}>
          <RegisterField
            entity="vehicle"
            value={vehicleId}
            disabled={disabled}
            onChange={(id) => onChange({ vehicleId: id })}
            onClear={() => onChange({ vehicleId: null })}
          />
        </Fill>
      </Inline>
    </>
  );
}
