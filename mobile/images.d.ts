/** Metro gives an image as its number in the asset registry. */
declare module '*.png' {
  const asset: number;
  export default asset;
}
