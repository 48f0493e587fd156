import { beforeAll, describe, expect, test } from 'vitest';
import { FAULTS } from '../../../bench/freshness/faults';
import { simulate } from '../../../bench/freshness/simulate';

describe('two weeks of unreliable portals, scored against their own truth', () => {
  let outcome;
  beforeAll(async () => {
    outcome = await simulate({ seed: 'short', days: 14, homes: 560 });
  });

  test('meets every fault, and they are enough to fool the plain rule', () => {
    expect(new Set(outcome.faults)).toEqual(new Set(Object.keys(FAULTS)));
    expect(outcome.plain.liveRemoved.length).toBeGreaterThan(100);
    expect(outcome.plain.deathsMissed.length).toBeGreaterThan(0);
  });

  test('no live advert is removed by a fault', () => {
    expect(outcome.haabaan.liveRemoved).toEqual([]);
  });

  test('every death that a source reveals is applied by the next run', () => {
    expect(outcome.haabaan.deathsRevealed).toBeGreaterThan(30);
    expect(outcome.haabaan.deathsMissed).toEqual([]);
  });

  test('every advert that is plainly on offer is shown', () => {
    expect(outcome.haabaan.returnsMissed).toEqual([]);
  });

  test('no listing changes its id, even when reposted', () => {
    expect(outcome.haabaan.reposts).toBeGreaterThan(0);
    expect(outcome.haabaan.idsChanged).toEqual([]);
  });
});
