import type { ReactElement } from 'react';
import { Fill, Inline } from '@/components/ui';
import { RecentTimeField } from '@/features/time/recent-time-field';
import { RegisterField } from '@/features/pickers/register-field';

export interface OpeningChoices {
  siteId: string | null;
  vehicleId: string | null;
  /** Null means the moment of confirming. */
  startAt: string | null;
}

interface Props {
  choices: OpeningChoices;
  onChange: (changes: Partial<OpeningChoices>) => void;
  timeLabel: string;
}

export function VehicleAndTime({ choices, onChange, timeLabel }: Props): ReactElement {
  return (
    <Inline wrap top gap="md">
      <Fill min={130}>
        <RegisterField
          entity="vehicle"
          value={choices.vehicleId}
          onChange={(vehicleId) => onChange({ vehicleId })}
          onClear={() => onChange({ vehicleId: null })}
        />
      </Fill>
      <Fill min={130}>
        <RecentTimeField
          label={timeLabel}
          value={choices.startAt}
          onChange={(startAt) => onChange({ startAt })}
        />
      </Fill>
    </Inline>
  );
}
