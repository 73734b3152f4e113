import { Asset } from 'expo-asset';

/** expo-font would reinsert its style element, which reloads every font that is on screen. */
export async function registerFont(family: string, assetModule: number): Promise<void> {
  const fontFace = new FontFace(family, `url("${Asset.fromModule(assetModule).uri}")`);
  document.fonts.add(await fontFace.load());
}
