import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import sirv from 'sirv';

/** Serves a web export on loopback. Port 0 takes any free one. */
export async function serveExport(folder: string, port: number): Promise<Server> {
  const server = createServer(sirv(folder, { single: true, dev: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
