// Checks the Hermes bundles that `expo export --source-maps` wrote to dist/. Release builds also use source maps.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { describe, it } = require('node:test');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'dist');
const MAX_BYTECODE_BYTES = 5_500_000;
const EXPECTED_FONT_COUNT = 6;

const readJson = (relativePath) => JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
const { fileMetadata } = readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];

  describe(`the ${platform} bundle`, () => {
    it('is within the size budget', (context) => {
      const { size } = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle));
      context.diagnostic(`${size} bytes`);
      assert.ok(size <= MAX_BYTECODE_BYTES, `Bytecode too large: size=${size}, limit=${MAX_BYTECODE_BYTES}`);
    });

    it('contains source from src/ and modules/ only', () => {
      const directories = readJson(`${bundle}.map`).sources.map((source) => /^\/([^/]+)\//.exec(source)?.[1]);
      const projectDirectories = new Set(directories.filter((name) => name && name !== 'node_modules'));
      assert.deepEqual([...projectDirectories].sort(), ['modules', 'src']);
    });

    it('contains five text fonts and one icon font', () => {
      assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, EXPECTED_FONT_COUNT);
    });
  });
}
