import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'] as const;
const BYTES_PER_MEGABYTE = 1_000_000;
const BUNDLE_TARGET_MEGABYTES = 7;

const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|node_modules\/sql\.js)\/|\.test\.tsx?$/;
// These also prove that source paths have the form that DEVELOPMENT_SOURCE expects.
const REQUIRED_SOURCES = ['/index.ts', '/app/_layout.tsx', '/native/geofenceTask.ts'];

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): string[] {
  const megabytes = statSync(bundlePath).size / BYTES_PER_MEGABYTE;
  const verdict = megabytes <= BUNDLE_TARGET_MEGABYTES ? 'within' : 'OVER';
  console.log(
    `${platform} Hermes bundle: ${megabytes.toFixed(2)} MB, ${verdict} the ${BUNDLE_TARGET_MEGABYTES} MB target`
  );

  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  return [
    ...sources
      .filter((source) => DEVELOPMENT_SOURCE.test(source))
      .map((source) => `The ${platform} bundle contains ${source}`),
    ...REQUIRED_SOURCES.filter((source) => !sources.includes(source)).map(
      (source) => `The ${platform} bundle lacks ${source}`
    ),
  ];
}

/** Exports the release entry to `outputDirectory`, prints the sizes and returns the failures. */
export function checkBundles(outputDirectory: string): string[] {
  runExpo(process.cwd(), ['export', '--source-maps', '--output-dir', outputDirectory]);
  const { fileMetadata } = readJson<{
    fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
  }>(path.join(outputDirectory, 'metadata.json'));

  return PLATFORMS.flatMap((platform) =>
    checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle))
  );
}
