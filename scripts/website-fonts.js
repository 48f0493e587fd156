import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import subsetFont from 'subset-font';

const GLYPHS = createRequire(import.meta.url)(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
);
const SPACE = [0x20, 0x20];
/** Latin-1, Thai, punctuation, the minus sign, ≤ and ≥. */
const TEXT = [
  [0x20, 0xff],
  [0xe00, 0xe7f],
  [0x2000, 0x206f],
  [0x2212, 0x2212],
  [0x2264, 0x2265],
];

const filesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => pattern.test(name))
    .sort();

/** The icons that the source quotes, whole or as the start of a template, each with its outline. */
function iconsNamedIn(source) {
  const code = filesIn(source, /\.tsx?$/)
    .map((name) => readFileSync(join(source, name), 'utf8'))
    .join('\n');
  const quoted = new Set(code.match(/(?<=['"])[a-z-]+(?=['"])/g));
  const starts = code.match(/(?<=`)[a-z-]+-(?=\$\{)/g) ?? [];
  const isNamed = (name) =>
    quoted.has(name) || quoted.has(name.replace(/-outline$/, '')) || starts.some((start) => name.startsWith(start));
  return Object.entries(GLYPHS).flatMap(([name, point]) => (isNamed(name) ? [[point, point]] : []));
}

const charactersOf = (ranges) =>
  ranges.flatMap(([from, to]) => Array.from({ length: to - from + 1 }, (_, step) => String.fromCodePoint(from + step)));
const cssRange = (range) => `U+${[...new Set(range)].map((point) => point.toString(16)).join('-')}`;

/**
 * Cuts each exported font down to what screens usually show, and returns the tags that fetch those beside the script.
 * A browser takes the whole font only for some other character.
 */
export async function writeFonts(output, source) {
  mkdirSync(join(output, 'fonts'));
  const [links, faces] = [[], []];
  for (const whole of filesIn(output, /\.ttf$/)) {
    const [name] = basename(whole).split('.');
    const [family, ranges] = name === 'Ionicons' ? ['ionicons', [SPACE, ...iconsNamedIn(source)]] : [name, TEXT];
    const cut = await subsetFont(readFileSync(join(output, whole)), charactersOf(ranges).join(''), {
      targetFormat: 'woff2',
    });
    const path = `/fonts/${name}.${createHash('md5').update(cut).digest('hex')}.woff2`;
    writeFileSync(join(output, path), cut);
    links.push(`<link rel="preload" href="${path}" as="font" crossorigin>`);
    faces.push(
      `@font-face{font-family:${family};src:url(/${whole});font-display:swap}`,
      `@font-face{font-family:${family};src:url(${path});unicode-range:${ranges.map(cssRange)}}`,
    );
  }
  // expo-font counts the faces under this id as loaded, so the app neither fetches nor waits for them.
  return `${links.join('')}<style id="expo-generated-fonts">${faces.join('')}</style>`;
}
