import { findArea, findCity } from '@haabaan/core/places';
import { districtsNamed, districtsWithSubdistrict } from './districts';
import { folded, remembering } from './text';

const BETWEEN_PARTS = /[,;/|>()]| - |(?=ตำบล|อำเภอ|จังหวัด|แขวง)|(?<![ก-๙.])(?=เขต|[ตอจ]\.)/;
const LONGEST_NAME_WORDS = 5;

const isPlaceName = remembering((name) =>
  Boolean(findCity(name) ?? findArea(name) ?? districtsNamed(name)[0] ?? districtsWithSubdistrict(name)[0]),
);

const namesInPart = remembering((part) => {
  const names: string[] = [];
  const words = part.split(/ |\d+/).filter(Boolean);
  for (let start = 0; start < words.length;) {
    let length = Math.min(LONGEST_NAME_WORDS, words.length - start);
    const name = (): string => words.slice(start, start + length).join(' ');
    while (length > 0 && !isPlaceName(name())) length--;
    if (length > 0) names.push(name());
    start += length || 1;
  }
  return names;
});

/** The known place names in a name or a whole address, in the order written. The longest reading of each wins. */
export function placeNamesIn(address: string): string[] {
  return folded(address).split(BETWEEN_PARTS).flatMap(namesInPart);
}
