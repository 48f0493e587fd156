const LANGUAGE = /^[a-z]{2}(?:[-_][a-z]{2})?$/;
const INDEX_PAGE = /^(?:index|home|default)(?:\.\w+)?$/;
const SEARCH_PAGE =
  /^(?:search|results?|ค้นหา|browse|listings|properties|rent|sale|buy|for-(?:sale|rent))(?:\.\w+)?$|^search[-_]|[-_]search$|^(?:property|properties|condos|villas|houses|homes|apartments)-for-(?:sale|rent)|^(?:404|not-?found|expired)\b/;
const WALL = /^(?:log-?in|sign-?in|auth|captcha|challenge|cdn-cgi|consent|verify|blocked|maintenance)\b/;

function segmentsOf({ pathname }: URL): string[] {
  const segments = new URLSearchParams(`path=${pathname.replaceAll('&', '%26')}`)
    .get('path')!
    .toLowerCase()
    .split('/')
    .filter(Boolean);
  return segments.filter((segment, at) => !(at === 0 && LANGUAGE.test(segment)) && !INDEX_PAGE.test(segment));
}

const ID_PARAMETER = /^(?:p|code|\w*id)$/i;

/** What most likely identifies the advert in its address: a script's id, else the longest number, else the last part. */
function identityOf(url: URL, segments: string[]): string | undefined {
  const last = segments.at(-1);
  const id = [...url.searchParams].find(([name]) => ID_PARAMETER.test(name))?.[1];
  if (id && (!last || /\.(?:php|aspx?|jsp)$|^(?:view|details?|listing|property)$/.test(last))) return id.toLowerCase();
  const numbers = segments.join('/').match(/\d{3,}/g);
  return numbers?.sort((a, b) => b.length - a.length)[0] ?? last;
}

function holds(segment: string, identity: string): boolean {
  if (/^\d+$/.test(identity)) return segment.split(/\D/).includes(identity);
  return `-${segment}-`.replace(/[_.]/g, '-').includes(`-${identity}-`.replace(/[_.]/g, '-'));
}

/** Where a redirect from an advert's address led. `other` needs the page itself to tell. */
export function redirectTarget(from: URL, to: URL): 'own' | 'home_or_search' | 'wall' | 'other' {
  const [before, after] = [segmentsOf(from), segmentsOf(to)];
  const identity = identityOf(from, before);
  if (after.some((segment) => WALL.test(segment) && !before.includes(segment))) return 'wall';
  const ids = [...to.searchParams].filter(([name]) => ID_PARAMETER.test(name)).map(([, value]) => value.toLowerCase());
  if (!identity || [...after, ...ids].some((part) => holds(part, identity))) return 'own';

  const isAbove = after.every((segment, at) => segment === before[at]);
  const isSearch =
    SEARCH_PAGE.test(after.at(-1) ?? '') ||
    after[0] === 'search' ||
    ['q', 's', 'search', 'keyword'].some((name) => to.searchParams.has(name));
  // "/condos-for-rent/phuket" is a search. "/condos-for-rent/new-slug-123" may be the advert.
  const isCategory =
    after.some((segment) => /-for-(?:sale|rent)$/.test(segment) && SEARCH_PAGE.test(segment)) &&
    /^[^\d-]*(?:-[^\d-]*)?$/.test(after.at(-1)!);
  return isAbove || isSearch || isCategory ? 'home_or_search' : 'other';
}
