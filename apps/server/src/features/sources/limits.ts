const MB = 1024 * 1024;

/** Every limit on what a source may send. docs/limits.md states them. */
export const LIMITS = {
  /** After any gzip is undone. */
  feedBytes: 2048 * MB,
  /** Past `gzipFreeBytes`, a gzip may expand this many times. Real feeds expand 5 to 50 times. */
  gzipRatio: 500,
  gzipFreeBytes: 32 * MB,
  /** For a download, or for all the pages of a site. */
  feedMinutes: 30,
  rows: 2_000_000,
  rowCharacters: 256 * 1024,
  nesting: 32,
  /** Of rows that wait for a later date to show whether their month comes first. */
  waitingCharacters: 16 * MB,
  sitemaps: 1000,
  sitemapBytes: 50 * MB,
  pageBytes: 4 * MB,
  pageTags: 30_000,
  pageNesting: 500,
  robotsBytes: MB / 2,
  redirects: 5,
  requestSeconds: 15,
  /** A ref may be a URL, and must fit an entry of a database index. */
  linkBytes: 2000,
  photos: 50,
  titleCharacters: 300,
  descriptionCharacters: 10_000,
  /** A price, a count, a date or a place. */
  valueCharacters: 300,
} as const;

export function inMegabytes(bytes: number): string {
  return `${Math.round((bytes / MB) * 10) / 10} MB`;
}
