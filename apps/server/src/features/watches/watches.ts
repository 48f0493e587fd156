import { MAX_WATCHES, watchDraftSchema, type Watch, type WatchChanges, type WatchDraft } from '@haabaan/core/watches';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { watches } from '../../db/schema/watches';
import { Refusal } from '../../http/refusal';
import { notSignedIn } from '../../http/session';
import type { Services } from '../../services';

type Row = typeof watches.$inferSelect;

const UNBOUNDED = { priceMin: null, priceMax: null, bedroomsMin: null, bedroomsMax: null };

export const CATALOGUE_REVISION = sql<number>`coalesce((select revision from catalogue), 0)`;

const WITH_UNSEEN_COUNT = {
  ...getTableColumns(watches),
  unseenCount: sql<number>`(
    select coalesce(sum(m.count), 0) from watch_matches m
    where m.watch_id = watches.id and m.round_id > watches.viewed_round_id)`,
};

export const ownWatch = (userId: string, id: string): SQL => and(eq(watches.userId, userId), eq(watches.id, id))!;

export const noSuchWatch = (): Refusal => new Refusal(404, 'not_found', 'There is no such watch.');

const draftOf = ({ name, filters, notify, active }: Row): WatchDraft => ({ name, ...filters, notify, active });

function columnsOf({
  name,
  notify,
  active,
  ...filters
}: WatchDraft): Pick<Row, 'name' | 'filters' | 'notify' | 'active'> {
  return { name, notify, active, filters };
}

function watchOf(row: Row & { unseenCount: number }): Watch {
  return {
    id: row.id,
    ...UNBOUNDED,
    ...draftOf(row),
    unseenCount: row.unseenCount,
    lastViewedAt: row.lastViewedAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listWatches(db: Queryable, userId: string): Promise<Watch[]> {
  const rows = await db
    .select(WITH_UNSEEN_COUNT)
    .from(watches)
    .where(eq(watches.userId, userId))
    .orderBy(desc(watches.createdAt), watches.id);
  return rows.map(watchOf);
}

export function addWatch({ db, now }: Services, userId: string, draft: WatchDraft): Promise<Watch> {
  return db.transaction(async (tx) => {
    // Holding the member's row puts their calls in order, so two cannot both take the last place.
    const [member] = await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    if (!member) throw notSignedIn();
    if ((await tx.$count(watches, eq(watches.userId, userId))) >= MAX_WATCHES)
      throw new Refusal(409, 'too_many_watches', `You can have up to ${MAX_WATCHES} watches. Delete one first.`);
    const createdAt = now();
    const [row] = await tx
      .insert(watches)
      .values({ ...columnsOf(draft), userId, sinceRevision: CATALOGUE_REVISION, createdAt, lastViewedAt: createdAt })
      .returning();
    return watchOf({ ...row!, unseenCount: 0 });
  });
}

export function changeWatch({ db }: Services, userId: string, id: string, changes: WatchChanges): Promise<Watch> {
  return db.transaction(async (tx) => {
    const [before] = await tx.select().from(watches).where(ownWatch(userId, id)).for('no key update');
    if (!before) throw noSuchWatch();
    // One bound may be sound alone and still cross the stored other.
    const { data, error } = watchDraftSchema.safeParse({ ...draftOf(before), ...changes });
    if (error)
      throw new Refusal(
        400,
        'invalid',
        error.issues.map(({ path, message }) => `body/${path.join('/')} ${message}`).join(', '),
      );
    const [row] = await tx.update(watches).set(columnsOf(data)).where(eq(watches.id, id)).returning(WITH_UNSEEN_COUNT);
    return watchOf(row!);
  });
}
