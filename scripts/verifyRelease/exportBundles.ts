import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'] as const;
const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_BUNDLE_MEGABYTES = 7;

export interface Bundle {
  platform: (typeof PLATFORMS)[number];
  megabytes: number;
  /** The paths in the bundle's source map. */
  sources: string[];
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Exports the release entry to `outputDirectory` as one Hermes bundle per platform. */
export function exportBundles(outputDirectory: string): Bundle[] {
  runExpo(process.cwd(), ['export', '--source-maps', '--output-dir', outputDirectory]);
  const { fileMetadata } = readJson<{
    fileMetadata: Record<Bundle['platform'], { bundle: string }>;
  }>(path.join(outputDirectory, 'metadata.json'));

  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    return { platform, megabytes: statSync(bundlePath).size / BYTES_PER_MEGABYTE, sources };
  });
}
