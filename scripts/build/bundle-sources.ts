import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Lists the modules in an Expo export, read from its source maps, relative to the project root. */
export function listExportSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .map((file) => JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8')))
    .flatMap((sourceMap: { sources: string[] }) => sourceMap.sources)
    .map((source) => source.replace(/^\//, ''));
}

/** Throws if `sources` contains a file from dev/ or test/. */
export function assertProductionSources(entryFile: string, sources: string[]): void {
  // Without this check, a change in the path format would make the next one pass vacuously.
  if (!sources.includes(entryFile)) {
    throw new Error(`The bundle's sources do not include its entry file ${entryFile}.`);
  }
  const forbiddenSources = sources.filter((source) => /^(dev|test)\//.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The bundle of ${entryFile} contains ${forbiddenSources.join(', ')}.`);
  }
}
