/** Metro turns these files into assets, which expo-asset locates. */
declare module "*.ttf" {
  const asset: number;
  export default asset;
}

declare module "*.wasm" {
  const asset: number;
  export default asset;
}
