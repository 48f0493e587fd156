import { bangkokDay, shiftDay, type BangkokDay } from '@haabaan/core/calendar';
import type { LinkVerdict } from '../../sources';
import { isLaterDay, isMassLoss } from './freshness';

const DAYS_UNREACHABLE_UNTIL_DEAD = 3;

/** What earlier visits to a link have shown. */
export interface LinkRecord {
  failedDays: number;
  failedOn: BangkokDay | null;
  heldAt: number | null;
}

export interface Visit extends LinkRecord {
  verdict: LinkVerdict;
  /** Active, and in its source's last good read. */
  offered: boolean;
}

export interface VisitContext {
  at: number;
  /** The operator has said that the removals are real. */
  accepted: boolean;
  /** A fault of the whole site is suspected already, which a few visits can neither show nor clear. */
  doubted: boolean;
}

/** Judges the visits made together to one source's links, and brings their records up to date. */
export function judgeVisits<Each extends Visit>(
  visits: readonly Each[],
  { at, accepted, doubted }: VisitContext,
): (Each & { dies: boolean })[] {
  const today = bangkokDay(at);
  const yesterday = shiftDay(today, -1);
  const othersAnswer = visits.some(({ verdict }) => verdict.kind === 'alive' || verdict.kind === 'dead');

  const counted = visits.map((visit) => {
    const { kind } = visit.verdict;
    if (kind === 'alive') return { ...visit, failedDays: 0, failedOn: null, heldAt: null, dies: false };
    if (kind !== 'unreachable' || !othersAnswer) return { ...visit, dies: kind === 'dead' };
    const daysBefore =
      visit.failedOn === today ? visit.failedDays - 1 : visit.failedOn === yesterday ? visit.failedDays : 0;
    const failedDays = daysBefore + 1;
    return { ...visit, failedDays, failedOn: today, dies: failedDays >= DAYS_UNREACHABLE_UNTIL_DEAD };
  });

  const offered = counted.filter((visit) => visit.offered);
  const lost = offered.filter(({ dies }) => dies).length;
  // A bot wall that goes up half way must not hide that every link before it died.
  const answered = offered.filter(({ verdict }) => verdict.kind !== 'unknown').length;
  const holds = !accepted && (doubted || isMassLoss(lost, offered.length) || isMassLoss(lost, answered));

  return counted.map((visit) => {
    if (!visit.dies) return visit;
    const waits = holds && visit.offered && !isLaterDay(at, visit.heldAt);
    return { ...visit, dies: !waits, heldAt: waits ? (visit.heldAt ?? at) : null };
  });
}
