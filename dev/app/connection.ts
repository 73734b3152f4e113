import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Connection } from '@/services/connection';
import { functionUrl, LOOPBACK, portsFrom, PROJECT_ID } from '../addresses';

const servedFrom = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
const { hostname, port } = new URL(`http://${servedFrom}`);
const host = hostname === 'localhost' ? LOOPBACK : hostname;
const ports = portsFrom(Number(port));

export const emulatorConnection: Connection = {
  options: { projectId: PROJECT_ID, apiKey: 'emulator' },
  address: { host, ...ports },
};

/** The address of one of the dev entry's own HTTP functions. */
export function devFunctionUrl(name: string): string {
  return functionUrl(host, ports, name);
}
