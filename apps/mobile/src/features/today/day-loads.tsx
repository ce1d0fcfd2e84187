import type { Load } from '@earthworks/shared';
import { useDeferredValue, type ReactElement } from 'react';
import { Section } from '@/components/ui';
import { LoadRow } from '@/features/loads/load-row';

const ROWS_IN_FIRST_FRAME = 8;

/** One day is short enough to draw whole, and a save then adds one row and redraws none. */
export function DayLoads({ loads }: { loads: readonly Load[] }): ReactElement {
  // Rows below the fold wait, so that a full day does not slow the start.
  const limit = useDeferredValue(Infinity, ROWS_IN_FIRST_FRAME);
  return (
    <Section>
      {loads.slice(0, limit).map((load) => (
        <LoadRow key={load.id} load={load} />
      ))}
    </Section>
  );
}
