import type { ContractRow } from '../schemas/reports';

/** One thing to invoice at a site: either a vehicle's hours or a material's loads. */
export interface ContractLine {
  row: ContractRow;
  worked?: ContractRow['vehicles'][number];
  hauled?: ContractRow['materials'][number];
}

/** The lines of the contract table and its CSV. Each hour and load is on one, so every column can be summed. */
export const contractLines = (row: ContractRow): ContractLine[] => [
  ...row.vehicles.filter(({ minutes }) => minutes > 0).map((worked) => ({ row, worked })),
  ...row.materials.map((hauled) => ({ row, hauled })),
];
