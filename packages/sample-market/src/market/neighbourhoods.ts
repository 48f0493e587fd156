import { AREAS, type Area } from '@haabaan/core/places';

export type Character = 'resort' | 'cape' | 'suburb' | 'town' | 'metropolis';

export interface Neighbourhood {
  area: Area;
  character: Character;
  /** Prices against an ordinary part of Phuket. */
  priceLevel: number;
  /** Its share of the market, in parts per thousand or so. */
  weight: number;
}

type Profile = readonly [character: Character, priceLevel: number, weight: number];

const PHUKET: Record<string, Profile> = {
  Patong: ['resort', 1.1, 62],
  Kalim: ['resort', 1.25, 10],
  Kamala: ['resort', 1.22, 44],
  Kathu: ['town', 0.76, 42],
  Karon: ['resort', 1.05, 32],
  Kata: ['resort', 1.08, 40],
  'Kata Noi': ['cape', 1.3, 7],
  Rawai: ['cape', 0.95, 70],
  'Nai Harn': ['resort', 1.02, 32],
  'Sai Yuan': ['suburb', 0.92, 14],
  Chalong: ['suburb', 0.82, 46],
  Wichit: ['town', 0.72, 26],
  'Cape Panwa': ['cape', 1.05, 11],
  'Phuket Town': ['town', 0.72, 38],
  'Talat Nuea': ['town', 0.7, 8],
  Ratsada: ['town', 0.68, 15],
  'Ko Kaeo': ['suburb', 0.9, 18],
  'Choeng Thale': ['suburb', 1.25, 40],
  'Bang Tao': ['resort', 1.35, 60],
  Laguna: ['resort', 1.5, 24],
  Layan: ['cape', 1.45, 18],
  Surin: ['resort', 1.35, 20],
  Pasak: ['suburb', 1.2, 14],
  'Si Sunthon': ['suburb', 0.88, 22],
  'Thep Krasattri': ['suburb', 0.82, 18],
  'Pa Khlok': ['suburb', 0.75, 10],
  'Cape Yamu': ['cape', 1.5, 6],
  Sakhu: ['suburb', 0.85, 7],
  'Nai Yang': ['resort', 0.9, 14],
  'Nai Thon': ['resort', 1.1, 7],
  'Mai Khao': ['resort', 0.92, 11],
};
const QUIET_COAST: Profile = ['cape', 1, 6];

/** The areas of each other city that share a profile. */
const ELSEWHERE: [areas: string, Profile][] = [
  ['Asok, Phrom Phong, Thong Lo, Pathum Wan, Sathon', ['metropolis', 1.6, 10]],
  ['Ekkamai, Silom, Ari, Ratchathewi', ['metropolis', 1.3, 8]],
  ['On Nut, Huai Khwang, Chatuchak, Bang Na', ['metropolis', 0.85, 8]],
  ['Central Pattaya, Jomtien, Pratumnak, Wong Amat', ['resort', 0.75, 9]],
  ['East Pattaya, Huai Yai', ['suburb', 0.62, 6]],
  ['Nimman, Chang Khlan, Suthep', ['town', 0.62, 8]],
  ['Hang Dong, San Sai, Mae Hia', ['town', 0.5, 6]],
  ['Hua Hin Town, Khao Takiab, Nong Kae', ['resort', 0.75, 8]],
  ['Hin Lek Fai, Thap Tai', ['suburb', 0.55, 6]],
  ['Chaweng, Lamai, Bophut, Maenam, Plai Laem', ['cape', 0.85, 7]],
  ['Ao Nang', ['cape', 0.7, 9]],
  ['Krabi Town', ['town', 0.5, 7]],
];

export function neighbourhoods(): Neighbourhood[] {
  const profiles = new Map([
    ...Object.entries(PHUKET),
    ...ELSEWHERE.flatMap(([names, profile]) => names.split(', ').map((name) => [name, profile] as const)),
  ]);
  return AREAS.flatMap((area) => {
    const profile = profiles.get(area.en) ?? (area.city === 'Phuket' && QUIET_COAST);
    if (!profile) return [];
    const [character, priceLevel, weight] = profile;
    return [{ area, character, priceLevel, weight }];
  });
}
