export interface IllustrationAsset {
  /** Metro asset id of the rendered bitmap. */
  source: number;
  aspectRatio: number;
  altText: string;
}
