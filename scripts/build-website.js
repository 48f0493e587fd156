import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { run } from './run.js';
import { ROOT, unlessCurrent } from './stamp.js';
import { writeFonts } from './website-fonts.js';

const APP = join(ROOT, 'apps/mobile');
const OUTPUT = join(APP, 'dist');
const NOT_INPUTS = ['dist', 'node_modules', 'test', 'android', 'ios', '.expo', 'tsconfig.tsbuildinfo'];
const SCRIPTS = ['scripts/build-website.js', 'scripts/website-fonts.js'];

/** Adds the fonts, and lets the opening picture paint at once: it goes into the page, and the style sheets behind it. */
async function finishPage() {
  const file = join(OUTPUT, 'index.html');
  const page = readFileSync(file, 'utf8');
  const sheets = /<link rel="stylesheet"[^>]*>/g;
  const fonts = await writeFonts(OUTPUT, join(APP, 'src'));
  const picture = readFileSync(join(OUTPUT, 'icon.svg'), 'base64');
  writeFileSync(
    file,
    page
      .replace('src="/icon.svg"', `src="data:image/svg+xml;base64,${picture}"`)
      .replace(sheets, '')
      .replace('</head>', `${fonts}</head>`)
      .replace('<script', `${page.match(sheets).join('')}<script`),
  );
}

/** Lets the website start, and show the photos that it has seen, with no network. */
function writeServiceWorker() {
  return generateSW({
    swDest: join(OUTPUT, 'sw.js'),
    globDirectory: OUTPUT,
    globPatterns: ['**/*.{html,js,css,woff2,svg,ico}'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|sample|\.well-known)\//],
    importScripts: ['/notification-click.js'],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    runtimeCaching: [
      {
        urlPattern: ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/api/media/'),
        handler: 'CacheFirst',
        options: {
          cacheName: 'photos',
          expiration: { maxEntries: 1500, purgeOnQuotaError: true },
          // The stand-in for a photo that could not be fetched is marked no-store.
          plugins: [
            {
              cacheWillUpdate: async ({ response }) =>
                response.ok && response.headers.get('cache-control') !== 'no-store' ? response : null,
            },
          ],
        },
      },
    ],
  });
}

function compressAhead() {
  const names = readdirSync(OUTPUT, { recursive: true }).filter((name) => /\.(html|js|css|ttf|json)$/.test(name));
  return Promise.all(
    names.map(async (name) => {
      const file = join(OUTPUT, name);
      const content = readFileSync(file);
      writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
      writeFileSync(`${file}.br`, await promisify(brotliCompress)(content));
    }),
  );
}

export function buildWebsite() {
  const own = readdirSync(APP).filter((name) => !NOT_INPUTS.includes(name));
  const inputs = [...own.map((name) => `apps/mobile/${name}`), 'packages/core/src', 'package-lock.json', ...SCRIPTS];
  return unlessCurrent('apps/mobile/dist/.stamp', inputs, async () => {
    console.log('Building the website');
    run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', OUTPUT], {
      cwd: APP,
      env: { NODE_ENV: 'production' },
    });
    await finishPage();
    await writeServiceWorker();
    await compressAhead();
  });
}
