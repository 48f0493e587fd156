import { bangkokDay } from '@haabaan/core/calendar';
import { eq, sql } from 'drizzle-orm';
import { linkCheckDays } from '../../../db/schema/links';
import type { Run } from '../revise';

type Spender = 'byRuns' | 'forPeople';

/** People have an allowance of their own, or the night's run would leave them nothing. */
const SHARE: Record<Spender, number> = { byRuns: 1, forPeople: 0.25 };

export async function visitsLeft({ services, at }: Run, spender: Spender): Promise<number> {
  const [day] = await services.db
    .select()
    .from(linkCheckDays)
    .where(eq(linkCheckDays.day, bangkokDay(at)));
  return Math.max(0, Math.ceil(services.settings.linkChecksPerDay * SHARE[spender]) - (day?.[spender] ?? 0));
}

export async function spendVisits({ services, at }: Run, spender: Spender, visits: number): Promise<void> {
  await services.db
    .insert(linkCheckDays)
    .values({ day: bangkokDay(at), [spender]: visits })
    .onConflictDoUpdate({ target: linkCheckDays.day, set: { [spender]: sql`${linkCheckDays[spender]} + ${visits}` } });
}
