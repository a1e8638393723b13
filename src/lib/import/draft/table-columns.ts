import type { DetectedTable, TableColumns, TableOptions } from '@/lib/import/types';

import type { ImportDraft } from './import-draft';

export const COLUMN_ROLES = ['front', 'back', 'topic', 'unused'] as const;

type ColumnRole = (typeof COLUMN_ROLES)[number];

export function getColumnRole(columns: TableColumns, columnIndex: number): ColumnRole {
  if (columnIndex === columns.frontIndex) return 'front';
  if (columnIndex === columns.topicIndex) return 'topic';
  return columns.backIndexes.includes(columnIndex) ? 'back' : 'unused';
}

/** Gives the column `columnIndex` a `role`, keeping exactly one front and at most one topic. */
export function assignColumnRole(
  { columns, columnLabels }: DetectedTable,
  columnIndex: number,
  role: ColumnRole,
): TableColumns {
  const roles = columnLabels.map((_, index) => getColumnRole(columns, index));
  if (role === 'front') roles[columns.frontIndex] = getColumnRole(columns, columnIndex);
  if (role === 'topic' && columns.topicIndex !== null) roles[columns.topicIndex] = 'unused';
  roles[columnIndex] = role;
  if (!roles.includes('front')) {
    const otherIndex = columnIndex === 0 ? 1 : 0;
    roles[columns.backIndexes[0] ?? otherIndex] = 'front';
  }
  return {
    frontIndex: roles.indexOf('front'),
    backIndexes: [...roles.keys()].filter((index) => roles[index] === 'back'),
    topicIndex: roles.includes('topic') ? roles.indexOf('topic') : null,
  };
}

export function updateTableOptions(draft: ImportDraft, changes: TableOptions): ImportDraft {
  const table = { ...draft.parseOptions.table, ...changes };
  return { ...draft, parseOptions: { ...draft.parseOptions, table } };
}

/** Exchanges the front column with the first back column. */
export function swapAllSides(draft: ImportDraft, columns: TableColumns): ImportDraft {
  const [frontIndex, ...otherBackIndexes] = columns.backIndexes;
  if (frontIndex === undefined) return draft;
  const backIndexes = [columns.frontIndex, ...otherBackIndexes];
  return updateTableOptions(draft, { columns: { ...columns, frontIndex, backIndexes } });
}
