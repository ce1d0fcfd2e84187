import { haulKey, tileKey, type Tile } from './hauls';

export const TILES_SHOWN = 4;

/** Today's places for tiles. A null is a gap that keeps the later ones where they are. */
export type Places = readonly (Tile | null)[];

/** Puts the most wanted tiles in their places. One that was already shown stays where it was. */
export function placeTiles(before: Places, tiles: readonly Tile[]): Places {
  const waiting = tiles.slice(0, TILES_SHOWN);
  const take = (isFit: (tile: Tile) => boolean): Tile | null => {
    const index = waiting.findIndex(isFit);
    return index < 0 ? null : (waiting.splice(index, 1)[0] ?? null);
  };
  const heirOf = (old: Tile | null | undefined, keyOf: (tile: Tile) => string): Tile | null =>
    old ? take((tile) => keyOf(tile) === keyOf(old)) : null;

  const places = Array.from({ length: TILES_SHOWN }, (_, index) => heirOf(before[index], tileKey))
    .map((tile, index) => tile ?? heirOf(before[index], haulKey))
    .map((tile) => tile ?? take(() => true));
  while (places.at(-1) === null) places.pop();
  return places;
}
