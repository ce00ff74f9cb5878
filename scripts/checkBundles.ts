import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_ANDROID_BYTES = 10_000_000;

type ExportMetadata = {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
};

const outputDirectory = createTemporaryDirectory();
const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runExpo(
  ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
  PROJECT_DIRECTORY,
);
const { fileMetadata }: ExportMetadata = JSON.parse(readOutput('metadata.json'));

function readOutput(path: string): string {
  return readFileSync(join(outputDirectory, path), 'utf8');
}

function countBytes(paths: string[]): number {
  return paths.reduce((byteCount, path) => byteCount + statSync(join(outputDirectory, path)).size, 0);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  const { sources }: { sources: string[] } = JSON.parse(readOutput(`${bundle}.map`));

  test(`${platform}: the bundle is Hermes bytecode`, () => {
    assert.match(bundle, /\.hbc$/);
  });

  // This also verifies the form of the source paths, on which the next test depends.
  test(`${platform}: the bundle contains the native adapters`, () => {
    assert.ok(sources.includes('/lib/native/nativeAdapters.ts'));
  });

  test(`${platform}: the bundle contains no development module`, () => {
    const developmentSources = sources.filter((source) => /^\/(dev|test|e2e|bench)\//.test(source));
    assert.deepEqual(developmentSources, []);
  });
}

test(`android: bytecode plus assets is under ${formatMegabytes(MAX_ANDROID_BYTES)}`, (context) => {
  const { bundle, assets } = fileMetadata.android;
  const bytecodeBytes = countBytes([bundle]);
  const assetBytes = countBytes(assets.map((asset) => asset.path));
  const totalBytes = bytecodeBytes + assetBytes;

  context.diagnostic(
    `${formatMegabytes(bytecodeBytes)} bytecode + ${formatMegabytes(assetBytes)} assets = ${formatMegabytes(totalBytes)}`,
  );
  assert.ok(totalBytes < MAX_ANDROID_BYTES);
});
