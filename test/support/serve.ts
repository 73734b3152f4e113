import { spawn } from 'node:child_process';
import { startEmulators } from '../../dev/launcher/emulators';
import { runServers } from '../../dev/launcher/lifetime';
import { expoExport } from '../../scripts/lib/expo-export';
import { fromRoot } from '../../scripts/lib/paths';
import { serveExport } from '../../scripts/lib/serve';
import { ports } from './ports';

// Starts freshly seeded emulators. Given a command, runs it and stops. Given none, serves the
// dev entry's web export beside them until it is interrupted.
runServers(async (onExit, exit) => {
  const [command, ...args] = process.argv.slice(2);
  const emulators = startEmulators({ ports }).then(onExit);
  if (command) {
    await emulators;
    spawn(command, args, { stdio: 'inherit' }).on('exit', (code) => exit(code ?? 1));
    return;
  }
  await Promise.all([emulators, expoExport(fromRoot('dev'), 'build/web', '--platform', 'web')]);
  await serveExport(fromRoot('dev/build/web'), ports.app);
  console.log(`Serving the test app on port ${ports.app}`);
});
