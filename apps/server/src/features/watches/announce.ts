import { and, gt, inArray } from 'drizzle-orm';
import { eachGently } from '../../breathe';
import { watches, watchMatches } from '../../db/schema/watches';
import type { MemberSocket, Services } from '../../services';
import { ALERT_COLUMNS, IS_DUE, OF_WATCH } from './alerts';

const MEMBERS_PER_QUERY = 500;
const ROUND_STORED = 'watches:round';

/** Sends what the rounds after one have found to the members who are connected to this server. */
async function tellOwnMembers({ db, io }: Services, afterRoundId: number): Promise<void> {
  const sockets: Iterable<MemberSocket> = io.sockets.sockets.values();
  const connected = [...new Set<string>(Array.from(sockets, ({ data }) => data.member.id))];
  for (let start = 0; start < connected.length; start += MEMBERS_PER_QUERY) {
    const members = connected.slice(start, start + MEMBERS_PER_QUERY);
    const found = await db
      .select({ userId: watches.userId, due: IS_DUE, alert: ALERT_COLUMNS })
      .from(watchMatches)
      .innerJoin(watches, OF_WATCH)
      .where(and(inArray(watches.userId, members), gt(watchMatches.roundId, afterRoundId)));
    await eachGently(found, ({ userId, due, alert }) => due && io.local.to(userId).emit('alert:new', alert));
    await eachGently([...new Set(found.map(({ userId }) => userId))], (id) => io.local.to(id).emit('watches:changed'));
  }
}

/** One message asks every other server to tell its own members, in place of a NOTIFY for each alert. */
export async function announceRounds(services: Services, afterRoundId: number): Promise<void> {
  if (!services.embedded) services.io.serverSideEmit(ROUND_STORED, afterRoundId);
  await tellOwnMembers(services, afterRoundId);
}

export function hearOtherProcesses(services: Services): void {
  services.io.on(ROUND_STORED, (afterRoundId: number) =>
    services.inBackground('sending alerts', () => tellOwnMembers(services, afterRoundId)),
  );
}
