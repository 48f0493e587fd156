import { expect, test } from 'vitest';
import { CardCache } from '../src/features/search/card-cache';
import { packCard } from '../src/features/search/packed-card';

const entryOf = (index) => ({
  id: `home-${index}`,
  facilities: ['pool'],
  firstSeenAt: 0,
  confirmedAt: 1000 * index,
  confirmingSourceIds: [1],
  cardAt: -1,
  packedCard: packCard({
    advertId: index,
    titleTh: `บ้าน "${index}" 😀`.repeat(20),
    photos: ['https://a.example/1.jpg'],
  }),
});

const read = (card) => JSON.parse(new TextDecoder().decode(card).slice(0, -1));

test('cards that have made way for others come back the same, and those in hand are never overwritten', () => {
  const cache = new CardCache(2);
  const entries = Array.from({ length: 6000 }, (_, index) => entryOf(index));
  for (const entry of entries) cache.prepare(entry);
  expect(entries.at(-1).cardAt).toBe(-1);

  for (const lastGoodReadAt of [0, 3_000_000]) {
    const sources = new Map([[1, { lastGoodReadAt }]]);
    const cards = cache.json(entries, sources);
    expect(cards.map((card) => read(card))).toMatchObject(
      entries.map(({ id, confirmedAt }, index) => ({
        id,
        titleTh: `บ้าน "${index}" 😀`.repeat(20),
        photos: [expect.stringContaining(`/api/media/${index}/`)],
        lastCheckedAt: new Date(Math.max(confirmedAt, lastGoodReadAt)).toISOString(),
      })),
    );
  }
});

test('a card that stays in memory shows each new read of its source', () => {
  const [cache, entry] = [new CardCache(), entryOf(1)];
  const checkedAt = (lastGoodReadAt) => read(cache.json([entry], new Map([[1, { lastGoodReadAt }]]))[0]).lastCheckedAt;
  expect([0, 5000, 9000].map(checkedAt).map(Date.parse)).toEqual([1000, 5000, 9000]);
});
