import type { Db } from '../db/schema';
import { beyond, type Place } from '../http/page-cursor';

export interface Match extends Place {
  /** The sort key. */
  value: string;
  folderId: string;
  mimeType: string;
}

/** Matches in name order, and the place up to which none is missing; null at the end. */
export interface Stretch {
  matches: Match[];
  reached: { value: string; id: string } | null;
}

export interface Quest {
  db: Db;
  orgId: string;
  terms: string[];
}

export const stretchMatches = 200;

export const inNameOrder = (db: Db, after: Place | null) =>
  db
    .selectFrom('files')
    .select(['id', 'sortKey as value', 'folderId', 'mimeType'])
    .where(beyond(after, 'sortKey', 'asc'))
    .orderBy('sortKey')
    .orderBy('id');
