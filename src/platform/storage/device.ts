import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every key starts with its owner. What an account owns leaves the device on sign-out. */
export type Owner = 'device' | 'account';

let savedStates: Map<string, string | null> | undefined;
let loading: Promise<void> | undefined;
const awaitingLoad: (() => void)[] = [];
const clearListeners: Record<Owner, (() => void)[]> = { device: [], account: [] };
const failureListeners = new Set<() => void>();

export function stateKey(owner: Owner, name: string): string {
  return `${owner}/state/${name}`;
}

async function readStates(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.split('/')[1] === 'state');
  savedStates = new Map(await AsyncStorage.multiGet(keys));
  awaitingLoad.splice(0).forEach((resume) => resume());
}

/** Reads all saved state once, so that a store is whole from its first render, however late. */
export function loadDeviceState(): Promise<void> {
  loading ??= readStates().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}

export function withSavedState(key: string, receive: (text: string | null) => void): void {
  if (savedStates) receive(savedStates.get(key) ?? null);
  else awaitingLoad.push(() => withSavedState(key, receive));
}

export function readText(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key);
}

export function writeText(key: string, text: string): void {
  AsyncStorage.setItem(key, text).catch(() => failureListeners.forEach((tell) => tell()));
}

export function onSaveFailure(listener: () => void): () => void {
  failureListeners.add(listener);
  return () => failureListeners.delete(listener);
}

export function onClear(owner: Owner, listener: () => void): void {
  clearListeners[owner].push(listener);
}

export async function clearDevice(owner: Owner): Promise<void> {
  const isOwned = (key: string): boolean => key.startsWith(`${owner}/`);
  savedStates &&= new Map([...savedStates].filter(([key]) => !isOwned(key)));
  clearListeners[owner].forEach((listener) => listener());
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter(isOwned));
}
