import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Reads a bundled text file. `downloadAsync` only copies it out of the app, with no network. */
export async function readTextAsset(assetModule: number): Promise<string> {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return new File(asset.localUri ?? asset.uri).text();
}
