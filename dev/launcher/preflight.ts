import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

export function checkJava(): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java was not found. The Firestore emulator needs Java 17 or later on PATH.');
  }
}

export async function checkPortsFree(host: string, ports: number[]): Promise<void> {
  for (const port of ports) {
    const probe = createServer().listen(port, host);
    await once(probe, 'listening').catch(() => {
      throw new Error(
        `Port ${port} is busy. Stop what uses it, or set MARHALA_PORT to the first of nine free ports.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
