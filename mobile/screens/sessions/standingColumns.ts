import type { Standing } from '@pickleball/core/sessions/standings';

export const STANDING_COLUMNS = ['played', 'wins', 'difference', 'pointsFor'] as const;

export function standingCell(row: Standing, column: (typeof STANDING_COLUMNS)[number]): string {
  return `${column === 'difference' && row.difference > 0 ? '+' : ''}${row[column]}`;
}
