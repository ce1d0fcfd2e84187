import type { Shift } from '@earthworks/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, Fill, Inline, Sheet, signal } from '@/components/ui';
import { errorText } from '@/features/actions/error-text';
import { HaulTile } from '@/features/loads/haul-tile';
import { tileKey, type Haul } from '@/features/loads/hauls';
import { useHasDraft } from '@/features/loads/kept-draft';
import type { Weighing } from '@/features/loads/keypad-sheet';
import { useLogLoad } from '@/features/loads/log-load';
import { SavedLine } from '@/features/loads/saved-line';
import { TileGrid } from '@/features/loads/tile-grid';
import { useTiles } from '@/features/loads/use-tiles';

interface Props {
  shift: Shift;
  onWeigh: (weighing: Weighing) => void;
}

/** Messages go above the tiles, which sit on the bottom edge and so never move for them. */
export function LoadControls({ shift, onWeigh }: Props): ReactElement {
  const { t } = useTranslation();
  const logLoad = useLogLoad(shift);
  const hasDraft = useHasDraft();
  const { places, rest } = useTiles(shift);
  const [error, setError] = useState<string | null>(null);
  const [showsRest, setShowsRest] = useState(false);

  function save(haul: Haul, quantity: number): void {
    setShowsRest(false);
    setError(null);
    logLoad({ ...haul, quantity, ticket: null, note: '' }).catch((cause: unknown) => {
      setError(errorText(t, cause));
      signal('failed', errorText(t, cause));
    });
  }

  function weigh(haul: Haul): void {
    setShowsRest(false);
    setError(null);
    onWeigh({ shift, haul });
  }

  function openForm(): void {
    setError(null);
    router.push('/load/new');
  }

  return (
    <>
      {error ? <ErrorBanner error={error} /> : <SavedLine shiftId={shift.id} />}
      <TileGrid shiftId={shift.id} places={places} onSave={save} onWeigh={weigh} />
      <Inline>
        <Fill>
          <Button
            kind="secondary"
            icon={hasDraft ? 'create-outline' : 'add'}
            label={t(hasDraft ? 'load.draftKept' : 'load.new')}
            onPress={openForm}
          />
        </Fill>
        {rest.length > 0 && (
          <Button
            kind="secondary"
            label={t('load.moreTiles', { more: rest.length })}
            onPress={() => setShowsRest(true)}
          />
        )}
      </Inline>
      {showsRest && (
        <Sheet title={t('load.otherHauls')} onClose={() => setShowsRest(false)}>
          <Inline wrap>
            {rest.map((tile) => (
              <HaulTile key={tileKey(tile)} {...tile} shiftId={shift.id} onSave={save} onWeigh={weigh} />
            ))}
          </Inline>
        </Sheet>
      )}
    </>
  );
}
