const { execFileSync } = require('node:child_process');
const { join } = require('node:path');

/** The test server's workers run from the built server. */
module.exports = () => {
  execFileSync(process.execPath, [join(__dirname, '../../../../scripts/build.js'), '--server'], { stdio: 'inherit' });
};
