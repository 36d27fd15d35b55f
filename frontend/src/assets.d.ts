// Metro resolves an imported font to its asset id.
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.otf' {
  const assetId: number;
  export default assetId;
}
