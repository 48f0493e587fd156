import type { Quota } from '@haabaan/core/ai-search';
import { bangkokDay, nextBangkokMidnight } from '@haabaan/core/calendar';
import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { deviceQuotas, memberQuotas, type QuotaKind } from '../../db/schema/assistant';

const MEMBER_LIMITS: Record<QuotaKind, number> = { search: 20, chat: 30 };
const GUEST_LIMIT = 5;

export type Allowance = { kind: QuotaKind; memberId: string } | { kind: 'search'; deviceId: string };

function ledgerOf(allowance: Allowance): { table: SQL; holder: SQL; id: string; limit: number } {
  return 'memberId' in allowance
    ? {
        table: sql`${memberQuotas}`,
        holder: sql`user_id`,
        id: allowance.memberId,
        limit: MEMBER_LIMITS[allowance.kind],
      }
    : { table: sql`${deviceQuotas}`, holder: sql`device_id`, id: allowance.deviceId, limit: GUEST_LIMIT };
}

export async function quotaOf(db: Queryable, allowance: Allowance, now: Date): Promise<Quota> {
  const { table, holder, id, limit } = ledgerOf(allowance);
  const { rows } = await db.execute<{ used: number }>(
    sql`select used from ${table} where ${holder} = ${id} and kind = ${allowance.kind} and day = ${bangkokDay(now)}`,
  );
  return { used: rows[0]?.used ?? 0, limit, resetsAt: nextBangkokMidnight(now).toISOString() };
}

/** Counts one use in a single statement, so that calls made at once cannot pass the limit. Null when none is left. */
export async function spendQuota(db: Queryable, allowance: Allowance, now: Date): Promise<Quota | null> {
  const { table, holder, id, limit } = ledgerOf(allowance);
  const day = bangkokDay(now);
  const { rows } = await db.execute<{ used: number }>(sql`
    insert into ${table} as quota (${holder}, kind, day, used) values (${id}, ${allowance.kind}, ${day}, 1)
    on conflict (${holder}, kind, day) do update set used = quota.used + 1 where quota.used < ${limit}
    returning used`);
  const used = rows[0]?.used;
  if (used === undefined) return null;
  // Yesterday's rows stay, for a server whose clock has not yet passed midnight.
  if (used === 1) await db.execute(sql`delete from ${table} where day < ${day}::date - 1`);
  return { used, limit, resetsAt: nextBangkokMidnight(now).toISOString() };
}
