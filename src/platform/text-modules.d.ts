/** Metro bundles a `.txt` file as an asset. Pass the import to `readTextAsset`. */
declare module '*.txt' {
  const assetModule: number;
  export default assetModule;
}
