// Fails if an exported phone bundle is too large, or contains a module from dev/ or test/.
// Run `npm run export -- --source-maps` first.
const assert = require('node:assert');
const fs = require('node:fs');
const path = require('node:path');

const MAX_BUNDLE_BYTES = 6_000_000;

for (const platform of ['ios', 'android']) {
  const directory = path.join('dist/_expo/static/js', platform);
  const fileName = fs.readdirSync(directory).find((name) => name.endsWith('.hbc'));
  const bundlePath = path.join(directory, fileName);
  const { size } = fs.statSync(bundlePath);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);

  assert(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`);
  assert(
    sources.includes('/src/App.tsx'),
    'The source map paths do not start at the project root.',
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
    [],
  );
}
