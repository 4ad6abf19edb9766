import { RuleError } from './RuleError';

interface SoftDeletedRow {
  id: string;
  deletedAt: string | null;
}

export function listLiveRows<Row extends SoftDeletedRow>(rows: readonly Row[]): Row[] {
  return rows.filter((row) => row.deletedAt === null);
}

export function findLiveRow<Row extends SoftDeletedRow>(rows: readonly Row[], id: string | undefined): Row | undefined {
  return rows.find((row) => row.id === id && row.deletedAt === null);
}

export function getLiveRow<Row extends SoftDeletedRow>(rows: readonly Row[], id: string): Row {
  const row = findLiveRow(rows, id);
  if (!row) throw new RuleError('notFound', `id must name a row that is not deleted, received ${id}`);
  return row;
}

export function replaceRow<Row extends SoftDeletedRow>(rows: readonly Row[], updatedRow: Row): Row[] {
  return rows.map((row) => (row.id === updatedRow.id ? updatedRow : row));
}
