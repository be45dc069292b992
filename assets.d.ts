declare module '*.webp' {
  /** Metro's id for the bundled image. */
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
