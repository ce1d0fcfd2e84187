import type { Load } from '@earthworks/shared';

// Every list of loads here is newest first.

/** Looking further back would make each tap slower as the history grows. */
export const RECENT_LOADS = 300;

export const recentOf = (loads: readonly Load[]): readonly Load[] => loads.slice(0, RECENT_LOADS);

export const recentMaterialIds = (loads: readonly Load[]): string[] => [
  ...new Set(recentOf(loads).map((load) => load.materialId)),
];

export const lastLoadOf = (loads: readonly Load[], materialId: string | null): Load | undefined =>
  recentOf(loads).find((load) => load.materialId === materialId);
