import { stretchOf, type Shift } from '@earthworks/shared';
import { useDeferredValue, useState } from 'react';
import { useRecords } from '@/store/records';
import { haulTiles, type Tile } from './hauls';
import { placeTiles, TILES_SHOWN, type Places } from './tile-places';

export interface Tiles {
  places: Places;
  /** Those that have no place. */
  rest: readonly Tile[];
}

/** Keeps its identity while the tiles stay the same, so that tapping one redraws none. */
export function useTiles(shift: Shift): Tiles {
  // A saved load's row is drawn before the tiles are worked out again.
  const loads = useDeferredValue(useRecords((state) => state.loads));
  const shifts = useRecords((state) => state.shifts);
  const sites = useRecords((state) => state.sites);
  const vehicles = useRecords((state) => state.vehicles);
  const materials = useRecords((state) => state.materials);
  const stretch = stretchOf(shifts, shift.id);
  const tiles = haulTiles({ loads, shifts, sites, vehicles, materials }, shift, stretch);

  const arrange = (before: Places): Tiles => ({
    places: placeTiles(before, tiles),
    rest: tiles.slice(TILES_SHOWN),
  });
  const [shown, setShown] = useState(() => arrange([]));
  const next = arrange(shown.places);
  if (JSON.stringify(next) === JSON.stringify(shown)) return shown;
  setShown(next);
  return next;
}
