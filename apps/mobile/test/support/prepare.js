const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { serialize } = require('node:v8');

const APP = join(__dirname, '../..');
const STYLES_FILE = join(APP, '../../.cache/native-styles.bin');

/** The class names' styles as Metro compiles them for a phone. */
function compileStyles() {
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'], {
    cwd: APP,
    env: { ...process.env, NATIVEWIND_OS: 'native' },
    stdio: 'pipe',
  });
  mkdirSync(dirname(STYLES_FILE), { recursive: true });
  writeFileSync(
    STYLES_FILE,
    serialize(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 })),
  );
}

module.exports = () => {
  // The test server's workers run from the built server.
  execFileSync(process.execPath, [join(APP, '../../scripts/build.js'), '--server'], { stdio: 'inherit' });
  compileStyles();
  process.env.NATIVE_STYLES_FILE = STYLES_FILE;
};
