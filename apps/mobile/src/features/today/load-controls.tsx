import type { Shift } from '@earthworks/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner } from '@/components/ui';
import { RecentTiles } from '@/features/loads/recent-tiles';
import { SavedLine } from '@/features/loads/saved-line';

/** Messages go above the tiles, which sit on the bottom edge and so never move for them. */
export function LoadControls({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const [error, setError] = useState<string | null>(null);
  return (
    <>
      {error ? <ErrorBanner error={error} /> : <SavedLine shiftId={shift.id} />}
      <RecentTiles shift={shift} onOutcome={setError} />
      <Button icon="add" label={t('load.new')} onPress={() => router.push('/load/new')} />
    </>
  );
}
