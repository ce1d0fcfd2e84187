import { haulKey, haulTiles } from '@/features/loads/hauls';
import { placeTiles } from '@/features/loads/tile-places';

export const ROCK = { materialId: 'rock', direction: 'in', unit: 't' };
export const CLAY = { materialId: 'clay', direction: 'out', unit: 'm3', quantity: 12 };

/** One worker's log and the tiles of their Today. */
export class Cab {
  loads = [];
  shifts = [];
  stretch = [];
  places = [];
  archived = new Set();

  /** Every item is active, unless its id is in `archived`. */
  register = { get: (id) => ({ status: this.archived.has(id) ? 'archived' : 'active' }) };

  checkIn(fields = {}) {
    this.stretch = [];
    this.places = [];
    return this.switchTo(fields);
  }

  switchTo(fields) {
    this.shift = { id: `shift-${this.shifts.length}`, siteId: 'north', vehicleId: 'ABC-123', ...fields };
    this.shifts.unshift(this.shift);
    this.stretch.push(this.shift);
    return this.redraw();
  }

  redraw() {
    const { loads, shifts, register } = this;
    const log = { loads, shifts, sites: register, vehicles: register, materials: register };
    this.tiles = haulTiles(log, this.shift, this.stretch);
    this.places = placeTiles(this.places, this.tiles);
    return this;
  }

  loadOf(fields) {
    const { id: shiftId, siteId, vehicleId } = this.shift;
    const rest = { id: `load-${this.loads.length}`, otherSiteId: null, ticket: null, note: '', at: '' };
    return { ...ROCK, ...rest, shiftId, siteId, vehicleId, ...fields };
  }

  log(...loads) {
    for (const fields of loads) {
      this.loads.unshift(this.loadOf(fields));
      this.redraw();
    }
    return this;
  }

  /** The taps that this load would take on Today, digits aside, or 'form' when it needs New load. */
  tapsFor(fields) {
    const load = this.loadOf(fields);
    const tapsAmong = (tiles) => {
      const ofHaul = tiles.filter((tile) => tile && haulKey(tile) === haulKey(load));
      if (ofHaul.length === 0) return Infinity;
      if (load.ticket) return 3;
      return ofHaul.some(({ quantity }) => quantity === load.quantity) ? 1 : 2;
    };
    const taps = Math.min(tapsAmong(this.places), 1 + tapsAmong(this.tiles));
    return taps === Infinity ? 'form' : taps;
  }
}

export const weighing = (...quantities) => quantities.map((quantity) => ({ ...ROCK, quantity }));
