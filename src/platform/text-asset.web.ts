import { Asset } from 'expo-asset';

export async function readTextAsset(assetModule: number): Promise<string> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.text();
}
