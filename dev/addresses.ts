/** Firebase treats a `demo-` project as emulated only, so nothing can reach a real one. */
export const PROJECT_ID = 'demo-marhala';
export const LOOPBACK = '127.0.0.1';

const SERVICES = [
  'app',
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'websocket',
  'eventarc',
  'tasks',
] as const;

export type Ports = Record<(typeof SERVICES)[number], number>;

/** The emulators take the ports after the app's, so the app finds them from its own address. */
export function portsFrom(appPort: number): Ports {
  return Object.fromEntries(SERVICES.map((name, index) => [name, appPort + index])) as Ports;
}

export function functionUrl(host: string, ports: Pick<Ports, 'functions'>, name: string): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1/${name}`;
}
