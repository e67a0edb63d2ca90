declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.pmtiles' {
  const assetId: number;
  export default assetId;
}

declare module '*.pbf' {
  const assetId: number;
  export default assetId;
}
