import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const EXPO_CLI = require.resolve('expo/bin/cli');
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs `expo export` in a project folder. Its output is shown only if it fails. */
export async function expoExport(
  project: string,
  outputDir: string,
  ...flags: string[]
): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'export', '--output-dir', outputDir, ...flags],
    {
      cwd: project,
      env: { ...EXPO_ENV, NODE_ENV: 'production' },
      maxBuffer: Infinity,
    },
  );
}
