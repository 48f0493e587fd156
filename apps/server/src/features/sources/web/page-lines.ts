import type { CheerioAPI } from 'cheerio';
import { oneLine } from '../values/text';

export type PageNode = ReturnType<CheerioAPI['root']>[number]['children'][number];

export interface PageLine {
  text: string;
  tag: string;
  /** The classes and ids of its element and of that one's parent. */
  names: string;
}

const OTHER_TAGS = /^(?:head|script|style|noscript|template|svg|aside|nav|footer|a|button|select|label|dialog)$/;
const OTHER_NAMES =
  /side-?bar|complementary|related|similar|recommend|suggest|recent|nearby|other-|carousel|desc|comment|review|history|footer|menu|modal|filter|(?:^|\s)(?:hidden|hide|d-none)(?:\s|$)|display: ?none/i;
const EMPHASIS = /^(?:b|strong|em|i|u|span|font)$/;

/** The visible text that is about the page's own advert: no sidebar, description, control or card of another advert. */
export function ownLines($: CheerioAPI): PageLine[] {
  // Whatever holds the main heading is the advert's own, even a `<body class="has-sidebar">`.
  const spine = new Set<PageNode | null>();
  for (let node: PageNode | null = $('h1')[0] ?? null; node; node = node.parent) spine.add(node);

  const lines: PageLine[] = [];
  let links = 0;
  let text = '';
  const endLine = (holder: Omit<PageLine, 'text'>): void => {
    if (text.trim()) lines.push({ ...holder, text: oneLine(text.trim().slice(0, 1000), 200) });
    text = '';
  };

  function walk(node: PageNode, holder: Omit<PageLine, 'text'>, parentNames: string): void {
    if (node.type === 'text') text += node.data;
    if (!('attribs' in node)) return;
    const { name: tag, attribs } = node;
    const names = `${attribs.class ?? ''} ${attribs.id ?? ''}`;
    const isOwn = spine.has(node) || /^(?:html|body|main)$/.test(tag);
    const isHidden = 'hidden' in attribs || attribs['aria-hidden'] === 'true';
    if (tag === 'a') links++;
    if (
      !isOwn &&
      (isHidden ||
        OTHER_TAGS.test(tag) ||
        OTHER_NAMES.test([names, attribs.role, attribs.itemprop, attribs.style].join(' ')))
    )
      return;

    // Plain emphasis is part of the sentence around it: "<b>Sold</b> furnished".
    if (EMPHASIS.test(tag) && !names.trim()) return node.children.forEach((child) => walk(child, holder, parentNames));
    endLine(holder);
    const own = { tag, names: `${names} ${parentNames}` };
    const [linesBefore, linksBefore] = [lines.length, links];
    node.children.forEach((child) => walk(child, own, names));
    endLine(own);
    const isCard = /^(?:li|article)$/.test(tag) || /card|item/i.test(names);
    if (!isOwn && isCard && links > linksBefore) lines.length = linesBefore;
  }

  const page = { tag: 'body', names: '' };
  $.root()[0]!.children.forEach((node) => walk(node, page, ''));
  endLine(page);
  return lines;
}
