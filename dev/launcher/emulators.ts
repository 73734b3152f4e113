import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { context } from 'esbuild';
import which from 'which';
import { prepareFunctionsBundle } from '../../scripts/lib/functions-bundle';
import { fromRoot } from '../../scripts/lib/paths';
import { LOOPBACK, PROJECT_ID, type Ports } from '../addresses';
import { pointAdminAt } from './admin-environment';
import { checkJava, checkPortsFree } from './preflight';

interface EmulatorOptions {
  ports: Ports;
  host?: string;
  /** Where data is kept between runs. Without it, each run starts from the seed. */
  dataFolder?: string;
}

/** An installed CLI may already have its Firestore emulator. Ours downloads it on first use. */
function firebaseCli(): string {
  const onPath = which.sync('firebase', { all: true, nothrow: true }) ?? [];
  return (
    onPath.find((file) => !file.includes('node_modules')) ?? fromRoot('node_modules/.bin/firebase')
  );
}

function emulatorConfig(ports: Ports, host: string, functionsFolder: string): object {
  const names = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: functionsFolder },
    emulators: {
      ...Object.fromEntries(names.map((name) => [name, { host, port: ports[name] }])),
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
      ui: { enabled: false },
    },
  };
}

/** The CLI says that all is ready even when the rules do not compile, so ask the emulator. */
async function checkRules(ports: Ports): Promise<void> {
  const content = await readFile(fromRoot('firestore.rules'), 'utf8');
  const response = await fetch(
    `http://${LOOPBACK}:${ports.firestore}/emulator/v1/projects/${PROJECT_ID}:securityRules`,
    {
      method: 'PUT',
      body: JSON.stringify({ rules: { files: [{ content }] } }),
    },
  );
  if (response.ok) return;
  const { error } = (await response.json()) as { error: { message: string } };
  throw new Error(`firestore.rules is broken: ${error.message.replace(/\s+/g, ' ')}`);
}

/** Starts Auth, Firestore and the dev functions, and seeds them. The result stops them. */
export async function startEmulators({
  ports,
  host = LOOPBACK,
  dataFolder,
}: EmulatorOptions): Promise<() => Promise<void>> {
  checkJava();
  await checkPortsFree(host, Object.values(ports));

  const functionsFolder = `build/dev-functions-${ports.app}`;
  const bundler = await context(
    await prepareFunctionsBundle('dev/functions/index.ts', functionsFolder),
  );
  await bundler.rebuild();
  await bundler.watch();

  // The CLI refuses rules outside its config's folder, so the config sits at the root.
  const configFile = fromRoot(`.firebase.dev-${ports.app}.json`);
  await writeFile(configFile, JSON.stringify(emulatorConfig(ports, host, functionsFolder)));
  // The CLI finds its hub through a temporary file named for the project, which runs would share.
  const scratch = await mkdtemp(path.join(tmpdir(), 'marhala-'));

  const flags = [
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--config',
    configFile,
  ];
  if (dataFolder) flags.push('--export-on-exit', dataFolder);
  if (dataFolder && existsSync(dataFolder)) flags.push('--import', dataFolder);
  const cli = spawn(firebaseCli(), ['emulators:start', ...flags], {
    cwd: fromRoot(),
    env: {
      ...process.env,
      TMPDIR: scratch,
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      NO_UPDATE_NOTIFIER: '1',
    },
    stdio: ['ignore', 'pipe', 'pipe'],
    // Out of reach of the terminal's Ctrl-C: a second interrupt would abandon saving the data.
    detached: true,
  });
  const logFile = `build/emulators-${ports.app}.log`;
  const log = createWriteStream(fromRoot(logFile));
  for (const output of [cli.stdout, cli.stderr]) output.pipe(log, { end: false });
  const exited = once(cli, 'exit');

  let stopping: Promise<void> | undefined;
  const shutDown = async (): Promise<void> => {
    cli.kill('SIGINT');
    await Promise.all([exited, bundler.dispose()]);
    await Promise.all([configFile, scratch].map((file) => rm(file, { recursive: true })));
  };
  const stop = (): Promise<void> => (stopping ??= shutDown());
  process.once('exit', stop);

  try {
    await new Promise<void>((resolve, reject) => {
      const fail = (): void => reject(new Error(`The emulators did not start. See ${logFile}.`));
      void exited.then(fail);
      createInterface(cli.stdout).on('line', (line) => {
        if (line.includes('Failed to load function')) fail();
        if (line.includes('All emulators ready')) resolve();
      });
    });
    await checkRules(ports);
    pointAdminAt(ports);
    const { seedOnce } = await import('../seed');
    await seedOnce(Date.now());
  } catch (error) {
    await stop();
    throw error;
  }
  return stop;
}
