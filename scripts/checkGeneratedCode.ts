import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const GENERATED_PATHS = ['types/api.gen.ts', 'server/internal/oapi', 'database/migrations'];

function listFiles(entryPath: string): string[] {
  return statSync(entryPath).isDirectory()
    ? readdirSync(entryPath).flatMap((name) => listFiles(path.join(entryPath, name)))
    : [entryPath];
}

function readGeneratedFiles(): Map<string, string> {
  const filePaths = GENERATED_PATHS.flatMap(listFiles);
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
execSync('npm run generate:api && npm run generate:migration', { stdio: 'inherit' });
const outdatedPaths = [...readGeneratedFiles()]
  .filter(([filePath, text]) => previousFiles.get(filePath) !== text)
  .map(([filePath]) => filePath);

if (outdatedPaths.length > 0) {
  console.error(`These files were outdated and are now regenerated:\n${outdatedPaths.join('\n')}`);
  process.exitCode = 1;
}
