import { build } from 'esbuild';
import { expoExport } from '../lib/expo-export';
import { prepareFunctionsBundle } from '../lib/functions-bundle';
import { fromRoot } from '../lib/paths';
import { assertProductionSources, listExportSources } from './bundle-sources';

const OUTPUT_DIRECTORIES = { web: 'dist', android: 'build/android', ios: 'build/ios' };

// The Hermes compiler has no binary for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

async function exportApp(platform: string, outputDirectory: string): Promise<void> {
  const flags = ['--platform', platform, '--source-maps'];
  if (!HAS_HERMES_COMPILER) flags.push('--no-bytecode');
  await expoExport(fromRoot(), outputDirectory, ...flags);
  assertProductionSources('index.ts', listExportSources(fromRoot(outputDirectory)));
  console.log(`Exported ${platform} to ${outputDirectory}/`);
}

async function bundleFunctions(entryFile: string, outputDirectory: string): Promise<void> {
  const options = await prepareFunctionsBundle(entryFile, outputDirectory);
  const { metafile } = await build({ ...options, metafile: true });
  assertProductionSources(entryFile, Object.keys(metafile.inputs));
  console.log(`Bundled the functions to ${outputDirectory}/`);
}

async function main(): Promise<void> {
  await bundleFunctions('functions/index.ts', 'build/functions');
  for (const [platform, outputDirectory] of Object.entries(OUTPUT_DIRECTORIES)) {
    await exportApp(platform, outputDirectory);
  }
}

void main();
