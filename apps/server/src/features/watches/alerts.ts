import { ALERTS_PER_CALL, type WatchAlert } from '@haabaan/core/watches';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { watches, watchMatches } from '../../db/schema/watches';

/** Of `watchMatches` joined to its watch. */
export const ALERT_COLUMNS = {
  id: watchMatches.id,
  watchId: watchMatches.watchId,
  watchName: watches.name,
  count: watchMatches.count,
  viewed: sql<boolean>`${watchMatches.roundId} <= ${watches.viewedRoundId}`,
};

/** Switching a watch off also silences the alerts that it has waiting. */
export const IS_DUE = sql<boolean>`(${watchMatches.alertDue} and ${watches.notify} and ${watches.active})`;

export const OF_WATCH = eq(watches.id, watchMatches.watchId);

export async function dueAlerts(db: Database, userId: string): Promise<WatchAlert[]> {
  return db
    .select(ALERT_COLUMNS)
    .from(watchMatches)
    .innerJoin(watches, OF_WATCH)
    .where(and(eq(watches.userId, userId), IS_DUE))
    .orderBy(watchMatches.roundId, watchMatches.watchId)
    .limit(ALERTS_PER_CALL);
}

export async function acknowledgeAlerts(db: Database, userId: string, ids: string[]): Promise<void> {
  await db
    .update(watchMatches)
    .set({ alertDue: false })
    .from(watches)
    .where(and(OF_WATCH, eq(watches.userId, userId), inArray(watchMatches.id, ids)));
}
