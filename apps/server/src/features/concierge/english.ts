import type { Phrasebook } from './phrasebook';

const ORDERS = { newest: 'newest', price_asc: 'cheapest', price_desc: 'highest priced' };
const counted = (count: number | string, noun: string, nouns = `${noun}s`): string =>
  `${count} ${count === 1 ? noun : nouns}`;

export const ENGLISH: Phrasebook = {
  types: {
    any: 'homes',
    condo: 'condos',
    house: 'houses',
    villa: 'villas',
    townhouse: 'townhouses',
    land: 'land',
    commercial: 'commercial space',
  },
  oneType: {
    condo: 'Condo',
    house: 'House',
    villa: 'Villa',
    townhouse: 'Townhouse',
    land: 'Land',
    commercial: 'Commercial space',
  },
  deals: { rent: ' for rent', sale: ' for sale' },
  facilities: {
    pool: 'a pool',
    gym: 'a gym',
    parking: 'parking',
    sea_view: 'a sea view',
    pet_friendly: 'pets allowed',
    furnished: 'furniture',
    security: 'security',
  },
  joins: { or: ' or ', and: ' and ' },
  baht: (amount) => `${amount} THB`,
  per: { month: ' a month', year: ' a year' },
  area: (size) => `${size} m²`,
  perArea: (price) => `${price} per m²`,
  studio: 'a studio layout',
  beds: (count) => counted(count, 'bedroom'),
  baths: (count) => counted(count, 'bathroom'),
  inPlace: (place) => ` in ${place}`,
  having: (things) => ` with ${things}`,
  upTo: (amount) => `up to ${amount}`,
  atLeast: (amount) => `at least ${amount}`,
  found: (wanted, total) => `I found ${counted(total, 'match', 'matches')} for ${wanted}.`,
  showing: (count, order) => `Here ${count === 1 ? 'is the' : `are the ${count}`} ${ORDERS[order]}.`,
  nothing: (wanted) => `I found nothing matching: no ${wanted}.`,
  noMore: 'I found nothing else matching. That was all of them.',
  loosen: (wanted, total) => `If you can be flexible, a search for ${wanted} finds ${total}.`,
  unknownPlace: (name) =>
    `I found nothing matching, because I don’t know a place called “${name}”. Try a city or an area, such as Rawai.`,
  unfiltered: (phrases) => `I can’t search by ${phrases}, so check that in each listing.`,
  lowestPrice: (position) => `No. ${position} has the lowest price.`,
  largest: (position) => `No. ${position} is the largest.`,
  bestPerArea: (position) => `No. ${position} costs the least per m².`,
  needTwo: 'I need two homes that are still available to compare. Tell me what you’re looking for first.',
  lists: (things) => `The advert lists ${things}.`,
  omits: (things) => `The advert doesn’t list ${things}.`,
  checked: (portal, date) => `${portal} last confirmed it on ${date}.`,
  gone: 'That home is no longer available. Ask for “similar homes” and I’ll look for others.',
  askSource: 'For anything else, the description or the advertiser can tell you more.',
  median: (wanted, price, count) => `The median for ${wanted} is ${price}, from ${counted(count, 'listing')}.`,
  change: (percent) =>
    percent === 0
      ? 'That is unchanged on the week before.'
      : `That is ${percent > 0 ? 'up' : 'down'} ${Math.abs(percent)}% on the week before.`,
  tooFew: (wanted) => `There is not enough data on ${wanted}.`,
  pulseWeek: (date) => `These are asking prices, from Market Pulse for the week of ${date}.`,
  noPulse: 'Market Pulse has no figures yet. It is built every Monday.',
  againstMedian: (percent) =>
    percent === 0
      ? 'This one is at the median.'
      : `This one is ${Math.abs(percent)}% ${percent > 0 ? 'above' : 'below'} it.`,
  legal:
    'I can’t give legal advice. For ownership, visas, contracts or tax, please ask a qualified professional, such as a licensed Thai lawyer or tax adviser.',
  welcome: 'You’re welcome. Ask again whenever you like.',
  help: 'I can find homes (“2 bed condo in Kata under 30k”), narrow them (“cheaper”, “with a pool”), compare them, answer about one listing, and quote prices (“average rent in Rawai”). What are you looking for?',
};
