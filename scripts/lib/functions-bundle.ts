import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import { dependencies } from '../../functions/package.json';
import { fromRoot } from './paths';

// Cloud Functions finds a bundle's functions through its own copy of the SDK.
const INSTALLED = ['firebase-admin', 'firebase-functions'] as const;

/** Prepares a folder that deploys by itself, and returns the options that bundle code into it. */
export async function prepareFunctionsBundle(entry: string, folder: string): Promise<BuildOptions> {
  const manifest = {
    name: 'marhala-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(INSTALLED.map((name) => [name, dependencies[name]])),
  };
  await mkdir(fromRoot(folder), { recursive: true });
  await writeFile(fromRoot(folder, 'package.json'), JSON.stringify(manifest, null, 2));
  return {
    absWorkingDir: fromRoot(),
    entryPoints: [entry],
    outfile: path.join(folder, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: [...INSTALLED],
  };
}
