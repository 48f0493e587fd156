import type { Sort } from '@haabaan/core/filters';
import { Refusal } from '../../http/refusal';
import type { SortKey } from './entry';

/** Where a scroll has reached, and the catalogue revision at which it began. */
export interface Cursor {
  revision: number;
  after: SortKey;
}

const CURSOR = /^(\w+)~(\d{1,15})~(-?\d{1,15}(?:\.\d{1,20})?)~([0-9a-f-]{36})$/;

export function writeCursor(sort: Sort, { revision, after }: Cursor): string {
  return `${sort}~${revision}~${after.value}~${after.id}`;
}

export function readCursor(sort: Sort, text: string): Cursor {
  const [, cursorSort, revision, value, id] = CURSOR.exec(text) ?? [];
  if (cursorSort !== sort)
    throw new Refusal(400, 'invalid', 'The cursor must be a nextCursor given for the same sort.');
  return { revision: Number(revision), after: { value: Number(value), id: id! } };
}
