import { loadAsync } from 'expo-font';

export function registerFont(family: string, assetModule: number): Promise<void> {
  return loadAsync(family, assetModule);
}
