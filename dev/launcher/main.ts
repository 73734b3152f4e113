import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';
import { EXPO_CLI, EXPO_ENV } from '../../scripts/lib/expo-export';
import { fromRoot } from '../../scripts/lib/paths';
import { TEST_ACCOUNTS } from '../accounts';
import { LOOPBACK, portsFrom } from '../addresses';
import { startEmulators } from './emulators';
import { runServers } from './lifetime';

runServers(async (onExit, exit) => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const ports = portsFrom(Number(process.env.MARHALA_PORT ?? 8081));

  console.log('Starting the Firebase emulators…');
  onExit(
    await startEmulators({
      ports,
      host: lan ? '0.0.0.0' : LOOPBACK,
      dataFolder: fromRoot('.dev-data'),
    }),
  );
  // Imported now that the Admin SDK points at the emulators.
  await (await import('./sweep')).startSweepTimer();

  const expo = spawn(
    process.execPath,
    // The emulators are on IPv4, so "localhost" must be too.
    [
      '--dns-result-order=ipv4first',
      EXPO_CLI,
      'start',
      '--go',
      lan ? '--lan' : '--localhost',
      '--port',
      String(ports.app),
    ],
    // One bundle: split in development, each feature's chunk would repeat all the libraries.
    { cwd: fromRoot('dev'), env: { ...EXPO_ENV, EXPO_NO_METRO_LAZY: '1' }, stdio: 'inherit' },
  );
  onExit(() => expo.kill());
  expo.on('exit', (code) => exit(code ?? 0));

  console.log(
    `\nMarhala is at http://localhost:${ports.app}\n\nTest accounts, under Me > Sign in:`,
  );
  for (const [role, { name, email }] of Object.entries(TEST_ACCOUNTS)) {
    console.log(`  ${role.padEnd(8)} ${name} (${email})`);
  }
  console.log('\nCtrl-C stops everything and keeps the data in .dev-data/.\n');
});
