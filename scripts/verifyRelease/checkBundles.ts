import { type Bundle, exportBundles, MAX_BUNDLE_MEGABYTES } from './exportBundles';

const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|node_modules\/sql\.js)\/|\.test\.tsx?$/;
// These also prove that source paths have the form that DEVELOPMENT_SOURCE expects.
const REQUIRED_SOURCES = ['/index.ts', '/app/_layout.tsx', '/native/geofenceTask.ts'];

function checkBundle({ platform, megabytes, sources }: Bundle): string[] {
  console.log(`${platform} Hermes bundle: ${megabytes.toFixed(2)} MB`);

  return [
    ...(megabytes > MAX_BUNDLE_MEGABYTES
      ? [`The ${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB`]
      : []),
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
  return exportBundles(outputDirectory).flatMap(checkBundle);
}
