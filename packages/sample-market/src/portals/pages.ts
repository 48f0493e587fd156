import { withSeparators } from '@haabaan/core/money';
import type { SampleAdvert } from '../market/market';
import { facilityNote } from '../text/descriptions';
import { THAI_FONT_PATH, type Addresses } from './addresses';
import { escaped } from './markup';
import type { Portal } from './portals';
import { structuredData } from './schema-org';

const STYLE = `
@font-face{font-family:Thai;src:url(${THAI_FONT_PATH});unicode-range:U+E00-E7F;font-display:swap}
body{margin:0;font:16px/1.6 system-ui,Thai,sans-serif;color:#1c1917;background:#fafaf9}
header,aside,main{padding:12px max(16px,50% - 440px)}
header{color:#fff;font-size:20px;font-weight:700}
aside{background:#fef3c7;color:#713f12}aside p{margin:0}
h1{font-size:24px;line-height:1.3;margin:20px 0 4px}
.price{font-size:28px;font-weight:700;margin:8px 0}
.pictures{display:grid;grid-template-columns:repeat(3,1fr);gap:8px;margin-top:8px}
img{width:100%;aspect-ratio:3/2;border-radius:10px;background:#e7e5e4}img:first-child{grid-column:1/-1}
ul{display:flex;flex-wrap:wrap;gap:8px;padding:0;list-style:none}li{padding:4px 12px;border-radius:20px;background:#e7e5e4}`;

function page(portal: Portal, title: string, content: string, head = ''): string {
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escaped(title)} | ${portal.name}</title><link rel="icon" href="data:,"><style>${STYLE}</style>${head}</head>
<body><header style="background:${portal.colour}">${portal.name}</header>
<aside><p>Haabaan sample data. This portal and its homes are fictional.</p>
<p lang="th">ข้อมูลตัวอย่างของ Haabaan เว็บไซต์นี้และประกาศทั้งหมดเป็นเรื่องสมมติ</p></aside>
<main>${content}</main></body></html>`;
}

function priceLine({ state, deal, priceThb, rentPeriod }: SampleAdvert): string {
  if (state === 'marked') return deal === 'sale' ? 'Sold' : 'Rented';
  return `${withSeparators(priceThb)} THB${rentPeriod ? ` / ${rentPeriod}` : ''}`;
}

export function advertPage(portal: Portal, advert: SampleAdvert, addresses: Addresses): string {
  const { title, description } = advert.wording;
  const pictures = advert.pictures.map((name) => `<img src="${escaped(addresses.picture(name))}" alt="Illustration">`);
  const data = JSON.stringify(structuredData(advert, addresses)).replaceAll('<', '\\u003c');
  return page(
    portal,
    title.en,
    `<div class="pictures">${pictures.join('')}</div>
<h1>${escaped(title.en)}</h1><div lang="th">${escaped(title.th)}</div>
<p class="price">${priceLine(advert)}</p>
<ul>${advert.facilities.map((each) => `<li>${facilityNote(each).en}</li>`).join('')}</ul>
<p class="description">${escaped(description.en)}</p><p class="description" lang="th">${escaped(description.th)}</p>
<p>Ref. ${advert.ref}</p>`,
    `<script type="application/ld+json">${data}</script>`,
  );
}

export function frontPage(portal: Portal, addresses: Addresses): string {
  const feed = `<a href="${escaped(addresses.feed)}">${portal.feedFile}</a>`;
  return page(portal, 'Homes in Thailand', `<h1>Homes in Thailand</h1><p>Haabaan reads this portal from ${feed}.</p>`);
}

export function gonePage(portal: Portal): string {
  const title = 'This listing is no longer available';
  return page(portal, title, `<h1>${title}</h1><p lang="th">ประกาศนี้ถูกนำออกแล้ว</p>`);
}
