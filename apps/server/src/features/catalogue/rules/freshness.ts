import { bangkokDay, DAY_MS } from '@haabaan/core/calendar';
import type { InactiveReason } from '@haabaan/core/vocabulary';
import type { Standing } from '../../../db/schema/catalogue';

export const STALE_AFTER_MS = 7 * DAY_MS;

/** Below this many, losing most of them in one day is ordinary. */
const MANY = 20;

/** What is known of whether an advert is on offer. Times are in milliseconds. */
export interface Observed {
  standing: Standing;
  heldAt: number | null;
  expiresAt: number | null;
  inactiveReason: InactiveReason | null;
  hasLink: boolean;
}

export interface Confirmations {
  /** Null while every good read of its source confirms it. */
  confirmedAt: number | null;
  sourceReadAt: number | null;
  linkConfirmedAt: number | null;
  firstSeenAt: number;
}

export const isMassLoss = (lost: number, of: number): boolean => of >= MANY && lost > of / 2;

export const isLaterDay = (at: number, than: number | null): boolean =>
  than !== null && bangkokDay(at) > bangkokDay(than);

export const hasExpired = (expiresAt: number | null, at: number): boolean => expiresAt !== null && expiresAt <= at;

/** Active, and no read has yet settled that it must go. */
export const isUndecided = ({ inactiveReason, standing }: Observed): boolean =>
  inactiveReason === null && (standing === 'listed' || standing === 'unreadable' || standing === 'held');

export interface ReadEvidence {
  at: number;
  /** The read named no advert at all. */
  empty: boolean;
  /** The source's undecided adverts before the read, and those of them that were held. */
  undecided: number;
  held: number;
  /** The operator has said that the removals are real. */
  accepted: boolean;
}

/** Sorts the undecided adverts that a well-formed read lacks into those that go and those that wait. */
export function judgeMissing<Advert extends Observed>(
  missing: readonly Advert[],
  { at, empty, undecided, held, accepted }: ReadEvidence,
): { removed: Advert[]; held: Advert[] } {
  const stillHeld = missing.filter(({ standing }) => standing === 'held');
  // What a doubted read added would dilute its loss if it were read again, so a repeat of it stays doubted.
  const repeatsTodaysDoubt = stillHeld.length === held && stillHeld.some(({ heldAt }) => !isLaterDay(at, heldAt));
  const doubted = !accepted && (empty || isMassLoss(missing.length, undecided) || repeatsTodaysDoubt);
  const waits = ({ heldAt }: Advert): boolean => doubted && !isLaterDay(at, heldAt);
  return { removed: missing.filter((advert) => !waits(advert)), held: missing.filter(waits) };
}

/** Why its source no longer offers an advert, if it does not. */
export function closedReason({ standing, expiresAt }: Observed, at: number): InactiveReason | null {
  if (standing === 'sold' || standing === 'rented' || standing === 'removed') return standing;
  return hasExpired(expiresAt, at) ? 'removed' : null;
}

export const feedConfirmedAt = (advert: Confirmations): number =>
  Math.max(advert.confirmedAt ?? advert.sourceReadAt ?? 0, advert.firstSeenAt);

/** Why an advert is inactive once a run has stored its reads, or null if it is active. */
export function reasonAfterRun(advert: Observed & Confirmations, at: number): InactiveReason | null {
  // A run with an earlier --as-of cannot know of a later visit.
  const byLink = advert.linkConfirmedAt !== null && advert.linkConfirmedAt <= at ? advert.linkConfirmedAt : 0;
  const stale = at - Math.max(feedConfirmedAt(advert), byLink) > STALE_AFTER_MS;
  return advert.inactiveReason ?? closedReason(advert, at) ?? (stale ? 'stale' : null);
}

/** Whether an inactive advert that its source lists is active again. After `dead_link`, only its link can say so. */
export function mayReturn(advert: Observed, at: number, checksLinks: boolean): boolean {
  if (advert.inactiveReason === null || hasExpired(advert.expiresAt, at)) return false;
  return advert.inactiveReason !== 'dead_link' || !(checksLinks && advert.hasLink);
}
