// Checks the contents and the size of the production bundles that `npm run build` writes to dist/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { PROJECT_DIRECTORY } from './projectDirectory.mjs';

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'dist');
const BYTES_PER_MB = 1_000_000;
const ANDROID_BUDGET_MB = 8.5;
const TOOLING_PATH_PATTERN = /^\/(dev|test|e2e|bench)\/|\/__tests__\//;

function readOutputJson(path) {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function measureSizeMb(paths) {
  const byteCount = paths.reduce((sum, path) => sum + statSync(join(OUTPUT_DIRECTORY, path)).size, 0);
  return byteCount / BYTES_PER_MB;
}

const { fileMetadata } = readOutputJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = fileMetadata[platform];
  const bytecodeMb = measureSizeMb([bundle]);
  const assetsMb = measureSizeMb([...new Set(assets.map((asset) => asset.path))]);
  const totalMb = bytecodeMb + assetsMb;
  console.log(
    `${platform}: bytecode ${bytecodeMb.toFixed(2)} MB + assets ${assetsMb.toFixed(2)} MB = ${totalMb.toFixed(2)} MB`,
  );

  describe(`${platform} bundle`, () => {
    const sourcePaths = readOutputJson(`${bundle}.map`).sources;

    // Also confirms that source paths have the form that TOOLING_PATH_PATTERN expects.
    it('contains the device adapters', () => {
      assert.ok(sourcePaths.includes('/src/services/device/createDeviceServices.ts'));
    });

    it('contains no dev tooling or test code', () => {
      const toolingPaths = sourcePaths.filter((path) => TOOLING_PATH_PATTERN.test(path));
      assert.deepEqual(toolingPaths, []);
    });

    if (platform === 'android') {
      it(`is at most ${ANDROID_BUDGET_MB} MB with its assets`, () => {
        assert.ok(totalMb <= ANDROID_BUDGET_MB, `bytecode plus assets is ${totalMb.toFixed(2)} MB`);
      });
    }
  });
}
