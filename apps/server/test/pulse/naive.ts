// Market Pulse worked out the slow, obvious way from the simulator's truth. It shares no code with the product.
const DAY = 86_400_000;

const monthly = (home) => (home.rent_period === 'year' ? home.price / 12 : home.price);
const roundAway = (value) => Math.sign(value) * Math.floor(Number(Math.abs(value).toFixed(4)) + 0.5);
const percent = (fraction) => roundAway(fraction * 1000) / 10 + 0 || 0;
const dayNumber = (at) => Math.floor((at + 7 * 3_600_000) / DAY);

function percentile(values, fraction) {
  if (values.length < 5) return null;
  const sorted = values.toSorted((a, b) => a - b);
  const position = (sorted.length - 1) * fraction;
  const [low, high] = [sorted[Math.floor(position)], sorted[Math.ceil(position)]];
  return roundAway(low + (high - low) * (position % 1));
}

/** What each home did in a week, or null if no portal was read in it. */
export function livesIn(moments, start) {
  const end = start + 7 * DAY;
  const during = moments.filter(({ at }) => at >= start && at < end);
  if (!during.some(({ read }) => read)) return null;
  const carried = moments.findLast(({ at }) => at < start);
  const held = during[0].at > start && carried ? [carried, ...during] : during;
  return during.at(-1).homes.map((home, index) => {
    const seen = (moment) => moment?.homes[index];
    const wentAt = during.findLast(
      (moment) => seen(moment)?.state !== 'active' && seen(moments[moments.indexOf(moment) - 1])?.state === 'active',
    )?.at;
    const shown = held.map(seen).findLast((each) => each?.state === 'active');
    const removed = home.state === 'removed' && wentAt !== undefined;
    return {
      home,
      price: shown ? monthly(shown) : null,
      removed,
      days: removed && home.onMarket ? dayNumber(wentAt) - dayNumber(home.onMarket) : null,
      isNew: home.firstSeen >= start && home.onMarket >= start,
      cut: during.some((moment) => seen(moment)?.cut),
    };
  });
}

export function naiveFigures(lives, livesBefore, { place, deal, type, bedrooms }) {
  const belongs = ({ home }) =>
    (home.place === place || home.city === place) &&
    home.deal === deal &&
    (type === null || home.type === type) &&
    (bedrooms === null || (home.type !== 'land' && home.bedrooms !== null && Math.min(home.bedrooms, 4) === bedrooms));
  const all = lives.filter(belongs);
  const present = all.filter(({ price }) => price !== null);
  const before = (livesBefore ?? []).filter((life) => belongs(life) && life.price !== null);

  const prices = present.map(({ price }) => price);
  const median = percentile(prices, 0.5);
  const medianBefore = percentile(
    before.map(({ price }) => price),
    0.5,
  );
  const perM2 = present.filter(({ home }) => home.area_m2).map(({ home, price }) => Math.round(price / home.area_m2));
  const ratios = present
    .map(({ home, price }) => price / before.find((life) => life.home.id === home.id)?.price)
    .filter((ratio) => ratio >= 0.5 && ratio <= 2);
  const days = all.map((life) => life.days).filter((each) => each !== null);
  return {
    medianPriceThb: median,
    changePct: median && medianBefore ? percent((median - medianBefore) / medianBefore) : null,
    listingCount: present.length,
    newCount: present.filter(({ isNew }) => isNew).length,
    removedCount: all.filter(({ removed }) => removed).length,
    activeCount: all.filter(({ home }) => home.state === 'active').length,
    lowerQuartileThb: percentile(prices, 0.25),
    upperQuartileThb: percentile(prices, 0.75),
    medianPerM2Thb: percentile(perM2, 0.5),
    perM2Count: perM2.length,
    likeForLikePct: ratios.length < 5 ? null : percent(ratios.reduce((a, b) => a * b) ** (1 / ratios.length) - 1),
    likeForLikeCount: ratios.length,
    priceCutPct: present.length < 5 ? null : percent(present.filter(({ cut }) => cut).length / present.length),
    medianDaysListed: percentile(days, 0.5),
    daysListedCount: days.length,
  };
}
