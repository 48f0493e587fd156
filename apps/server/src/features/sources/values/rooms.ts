import { folded, remembering } from './text';

const MOST_ROOMS = 50;
const COUNT_WORDS = [
  'one|หนึ่ง',
  'two|สอง',
  'three|สาม',
  'four|สี่',
  'five|ห้า(?!ง)',
  'six|หก',
  'seven|เจ็ด',
  'eight|แปด',
].map((words) => new RegExp(`(?<![a-z])(?:${words})(?![a-z])`, 'g'));

const COUNT = String.raw`(?<![\d.,/-])(\d+)(?:[.,]\d+)?(?: ?\+ ?\d?)?`;
const BARE = new RegExp(String.raw`^${COUNT} ?(?:rooms?|ห้อง)?(?: ?\(.*\))?$`);

function roomReader(label: string): (text: string) => number | null {
  const before = new RegExp(`${COUNT}[ _-]?(?:${label})`);
  const after = new RegExp(String.raw`^(?:\D.*?)??(?:${label})[a-z]* ?:? ?${COUNT}(?![\d-])`);
  return (text) => {
    const inDigits = COUNT_WORDS.reduce((rest, word, at) => rest.replace(word, String(at + 1)), text);
    // Counts follow their labels in "ห้องน้ำ 2 ห้องนอน 3", and lead them in "2 bath 3 bed".
    const labelled = /^\D.*\d(?: ?ห้อง)?$/.test(inDigits)
      ? (after.exec(inDigits) ?? before.exec(inDigits))
      : before.exec(inDigits);
    const count = Number((BARE.exec(inDigits) ?? labelled)?.[1]);
    return count <= MOST_ROOMS ? count : null;
  };
}

const bedroomsIn = roomReader(String.raw`bed|bdr?m?s?\b|brs?\b|b\b|b(?=\d)|(?:ห้อง)?นอน`);
const bathroomsIn = roomReader(String.raw`bath|ba\b|toilet|(?:ห้อง)?น้ำ`);

const RANGE = /(?:\d|studio) ?(?:-|to|or|ถึง|หรือ) ?\d\d?(?! ?(?:bath|ห้องน้ำ|\d|sq|ตร))/;

export const STUDIO = /studio|^stu?d?\.?$|สตูดิโอ|^(?:ห้อง)?สตู$/;

/** Null for a range, a size in the wrong column, or anything else that is not one count. "3+1" is 3 and a maid's room. */
export const readBedrooms = remembering((cell) => {
  const text = folded(cell);
  if (RANGE.test(text)) return null;
  return bedroomsIn(text) ?? (STUDIO.test(text) ? 0 : null);
});

export const readBathrooms = remembering((cell) => bathroomsIn(folded(cell)));
