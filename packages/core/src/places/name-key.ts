const RANK_BEFORE = /^(?:จังหวัด|อำเภอ|ตำบล|เขต|แขวง|[จอต]\.|(?:chang ?wat|amph(?:oe|ur)|tambo[nl]|khet|khwaeng) )/;
const RANK_AFTER = / (?:province|(?:sub[ -]?)?district)$/;

/**
 * What all spellings of one name share. It drops case, spacing, punctuation and ranks ("Amphoe", "เขต"),
 * and the ways in which romanisations of Thai differ most: Koh/Ko, ph/p, v/w and doubled letters.
 */
export function nameKey(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/\u0e4d\u0e32/g, 'ำ')
    .replace(/เเ/g, 'แ')
    .replace(RANK_BEFORE, '')
    .replace(RANK_AFTER, '')
    .replace(/[\s\u200b.'’_ฯ-]/g, '')
    .replace(/^koh/, 'ko')
    .replace(/([ptk])h/g, '$1')
    .replace(/v/g, 'w')
    .replace(/([a-z])\1/g, '$1');
}
