export type FeedFormat = 'csv' | 'json' | 'trovit' | 'propertyhub' | 'sitemap';

export interface Portal {
  name: string;
  slug: string;
  /** Begins each of its refs. */
  prefix: string;
  format: FeedFormat;
  feedFile: string;
  colour: string;
  /** Its share of new adverts. */
  weight: number;
}

const portal = (name: string, format: FeedFormat, feedFile: string, colour: string, weight: number): Portal => ({
  name,
  slug: name.toLowerCase().replaceAll(' ', '-'),
  prefix: name.replace(/[^A-Z]/g, ''),
  format,
  feedFile,
  colour,
  weight,
});

/** Invented, one for each source format. */
export const PORTALS: readonly Portal[] = [
  portal('Tukkae Homes', 'csv', 'export.csv', '#0f766e', 42),
  portal('Nok Yoong Property', 'json', 'listings.json', '#1d4ed8', 36),
  portal('Mangkhut Living', 'trovit', 'trovit.xml', '#7e22ce', 12),
  portal('Lamphu Estates', 'propertyhub', 'propertyhub.json', '#4d7c0f', 8),
  portal('Pla Thong Realty', 'sitemap', 'sitemap.xml', '#c2410c', 5),
];
