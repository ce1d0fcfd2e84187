import type { Load } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '@/components/ui';
import { LoadRow } from '@/features/loads/load-row';

// More rows would make the start and every tap slower as the day goes on.
const LATEST_SHOWN = 8;

export function DayLoads({ loads }: { loads: readonly Load[] }): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? loads : loads.slice(0, LATEST_SHOWN);
  return (
    <>
      <Section>
        {shown.map((load) => (
          <LoadRow key={load.id} load={load} />
        ))}
      </Section>
      {shown.length < loads.length && (
        <Button kind="secondary" size="small" label={t('today.showAll')} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}
