/** Checks what `npm run build` exported: no dev module, a bounded size, and only our fonts. */
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../frontend/dist');
const MAX_BUNDLE_BYTES = 5_500_000;
// Six text faces and Ionicons.
const EXPECTED_FONT_COUNT = 7;
const DEV_MODULE_PATTERN = /^\/(dev|e2e|frontend\/test)\/|node_modules\/react-native-web\//;

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const byteCount = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;

  assert(sources.includes('/frontend/App.js'), `${platform} source map lacks /frontend/App.js`);
  assert.deepEqual(
    sources.filter((source) => DEV_MODULE_PATTERN.test(source)),
    [],
  );
  assert(
    byteCount <= MAX_BUNDLE_BYTES,
    `${platform} bundle has ${byteCount} bytes, expected at most ${MAX_BUNDLE_BYTES}`,
  );
  assert.equal(
    fontCount,
    EXPECTED_FONT_COUNT,
    `${platform} ships ${fontCount} fonts, expected ${EXPECTED_FONT_COUNT}`,
  );
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, none from dev/`);
}

['ios', 'android'].forEach(checkBundle);
