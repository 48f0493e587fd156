import type { ListingCard } from '@haabaan/core/listing';
import { withSeparators } from '@haabaan/core/money';
import { placeName } from '@haabaan/core/places';
import { TYPE_NAMES } from '@haabaan/core/type-names';
import { hasBedrooms, type Language } from '@haabaan/core/vocabulary';
import { load } from 'cheerio';
import { PREVIEW } from '../media';

const LOCALES = { en: 'en_GB', th: 'th_TH' };

const dotted = (parts: unknown[]): string => parts.filter(Boolean).join(' · ');

/** The price leads, since chat apps cut a long title short. */
function describe(home: ListingCard, language: Language): { title: string; description: string } {
  const thai = language === 'th';
  const say = (english: string, inThai: string): string => (thai ? inThai : english);
  const type = TYPE_NAMES[language][home.type];
  const kind = home.deal === 'rent' ? say(`${type} for rent`, `ให้เช่า${type}`) : say(`${type} for sale`, `ขาย${type}`);
  const ownTitle = thai ? home.titleTh || home.titleEn : home.titleEn || home.titleTh;
  const period = home.rentPeriod ? say(`/${home.rentPeriod}`, home.rentPeriod === 'year' ? '/ปี' : '/เดือน') : '';
  const price = `${withSeparators(home.priceThb)} ${say('THB', 'บาท')}${period}`;
  const bedrooms = hasBedrooms(home.type) ? home.bedrooms : null;
  const area = (thai && home.areaNameTh) || home.areaName;
  return {
    title: dotted([home.status === 'inactive' && say('No longer available', 'ประกาศนี้ไม่มีแล้ว'), price, ownTitle || kind]),
    description: dotted([
      kind,
      bedrooms === 0 ? say('Studio', 'สตูดิโอ') : bedrooms && `${bedrooms} ${say('bed', 'ห้องนอน')}`,
      home.areaM2 && `${withSeparators(home.areaM2)} ${say('m²', 'ตร.ม.')}`,
      [area, placeName(home.city, language)].filter(Boolean).join(', '),
    ]),
  };
}

/** The website's page with the Open Graph tags of a listing. */
export function withLinkPreview(page: string, home: ListingCard, language: Language, publicUrl: string): string {
  const { title, description } = describe(home, language);
  const address = `${publicUrl}/listing/${home.id}`;
  const [cover] = home.photos;
  const properties = {
    type: 'website',
    site_name: 'Haabaan',
    locale: LOCALES[language],
    // Crawlers read this address again, so it keeps the language.
    url: language === 'th' ? `${address}?lang=th` : address,
    title,
    description,
    ...(cover && {
      image: `${publicUrl}${cover}?size=preview`,
      'image:type': 'image/jpeg',
      'image:width': String(PREVIEW.width),
      'image:height': String(PREVIEW.height),
    }),
  };

  const $ = load(page);
  $('title, meta[name="description"], meta[property^="og:"]').remove();
  const meta = (attributes: Record<string, string>): ReturnType<typeof $> => $('<meta>').attr(attributes);
  $('head').append(
    $('<title>').text(title),
    $('<link>').attr({ rel: 'canonical', href: address }),
    meta({ name: 'description', content: description }),
    meta({ name: 'twitter:card', content: cover ? 'summary_large_image' : 'summary' }),
    ...Object.entries(properties).map(([name, content]) => meta({ property: `og:${name}`, content })),
  );
  if (home.status === 'inactive') $('head').append(meta({ name: 'robots', content: 'noindex' }));
  return $.html();
}
