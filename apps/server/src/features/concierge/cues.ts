const CUES = {
  legal:
    /\b(legal\w*|illegal|laws?|lawyers?|visas?|residency|tax(es|ation)?|stamp duty|transfer fees?|ownership|title deeds?|chanote|usufruct|nominee|inherit\w*|evict\w*|sue|work permit|due diligence|foreign quota|(tenants?|landlords?|my)'?s? rights|thai company|deposit back|(break|terminate|cancel) (my|the|a) lease)\b|\b(can|may|could|do|are|is) (a |an )?(foreigners?|expats?|farangs?|non-\w+)\b|\b(can|may|could) (i|we) own\b|\bas a foreigner\b|กฎหมาย|กฏหมาย|ทนาย|วีซ่า|ภาษี(?!เจริญ)|กรรมสิทธิ์|โฉนด|(?<!ฟรี)ค่าโอน|ธรรมเนียม|นอมินี|มรดก|ฟ้อง|ขับไล่|ถือครอง|คืน(เงิน)?มัดจำ|ต่างชาติ.*(ซื้อ|เจ้าของ|ถือ)/,
  /** Legal in a question, but also found in searches: "condo in Kata, 6 month contract". */
  paperwork: /\b(contracts?|agreements?|clauses?|freehold|leasehold)\b|สัญญา|ฟรีโฮลด์|ลีสโฮลด์/,
  market:
    /\b(average|median|typical(ly)?|going rate|trends?|pulse|(the|property|rental|housing) market(?! ?place)(?<!(near|to) the market)|how much|(prices|rents) (in|like|for|going|rising|falling|gone|changed)|price of)\b|เฉลี่ย|ราคากลาง|ราคาตลาด|แนวโน้ม|ภาวะตลาด|ตลาด.*(เป็นอย่างไร|เป็นยังไง|เป็นไง)|เท่าไหร่|เท่าไร|กี่บาท|ขึ้นหรือลง/,
  worth:
    /\b(good (price|deal|value)|fair|overpriced|worth|reasonable|(too|it|this) expensive|bargain)\b|คุ้ม|แพงไหม|แพงมั้ย|แพงไป|เหมาะสม|ราคาดี/,
  compare:
    /\b(compare|comparison|differences?|versus|vs|which (one )?is (better|best|bigger|larger|cheaper))\b|เทียบ|ต่างกัน|ไหนดีกว่า/,
  cheaper: /\b(cheaper|less expensive|more affordable|lower price)\b(?! than [\d฿])|(ถูกกว่า|ถูกลง)(?! ?[\d๐-๙])/,
  cheapest: /\b(cheap|cheapest|affordable|lowest price)\b|ถูกที่สุด|ถูกสุด|ราคาถูก|ถูก ?ๆ|ไม่แพง/,
  dearest: /\b(most expensive|priciest)\b|แพงที่สุด|แพงสุด/,
  bigger: /\b(bigger|larger|more (bed)?rooms)\b|ใหญ่กว่า|ใหญ่ขึ้น|กว้างกว่า/,
  more: /\b((show|see|any)( me)? (some )?more|more (options|homes|please|results)|others?|another|anything else|what else)\b|^(more|next)\W*$|มีอีก|ขออีก|ดูอีก|ดูเพิ่ม|อื่น/,
  similar: /\b(similar|like (this|that|it)|alternatives?)\b|คล้าย|แบบนี้|ใกล้เคียง/,
  refers: /\b(it|its|this|that one|here)\b|ที่นี่|(ห้อง|หลัง|อัน|ประกาศ|บ้าน|คอนโด|วิลล่า|แปลง)นี้/,
  asks: /\?|^(does|do|is|are|can|has|how|what|where|when|tell)\b|ไหม|มั้ย|หรือเปล่า|หรือไม่|กี่|ที่ไหน|รายละเอียด/,
  thanks: /\b(thanks?|thx|cheers)\b|ขอบคุณ|ขอบใจ/,
};

export type Cue = keyof typeof CUES;

/** What a message asks for beside its filters. */
export function cuesIn(text: string): Set<Cue> {
  const lower = text.toLowerCase().replaceAll('’', "'");
  return new Set((Object.keys(CUES) as Cue[]).filter((cue) => CUES[cue].test(lower)));
}

const ORDINALS = [
  ['first|1st', 'แรก|ที่หนึ่ง'],
  ['second|2nd', 'ที่สอง'],
  ['third|3rd', 'ที่สาม'],
  ['fourth|4th', 'ที่สี่'],
  ['fifth|5th', 'ที่ห้า'],
].map(
  ([en, th], index) =>
    new RegExp(
      `\\b(${en})\\b(?![ -](floor|hand|time|home|line|row|road))|(#|\\bnumber |\\bno\\. ?)${index + 1}\\b|(อัน|หลัง|ห้อง|รายการ|ตัว|กับ|และ)(${th}|ที่ ?${index + 1}(?!\\d))`,
      'gi',
    ),
);
const LAST = /\bthe last( one)?\b(?! (week|month|year))|(อัน|หลัง|ห้อง|รายการ)สุดท้าย/gi;

/** The homes that a message points at ("the second one"), and the message without those words. */
export function pointedAt(text: string, shownIds: string[]): { ids: string[]; rest: string } {
  const pointers = [
    ...ORDINALS.map((pattern, index) => [pattern, shownIds[index]] as const),
    [LAST, shownIds.at(-1)] as const,
  ];
  const ids = new Set<string>();
  let rest = text;
  for (const [pattern, id] of pointers) {
    if (!id || rest.search(pattern) < 0) continue;
    ids.add(id);
    rest = rest.replace(pattern, ' ');
  }
  return { ids: [...ids], rest };
}
