export type PhotoSource = 'camera' | 'library';

export type PickResult =
  | { status: 'picked'; uris: string[] }
  | { status: 'cancelled' | 'refused' | 'unavailable' | 'failed' };

export interface PhotoPicker {
  /** The results are temporary files: copy them before anything refers to them. */
  pick(source: PhotoSource, limit: number): Promise<PickResult>;
}

export interface ResizedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageResizer {
  /** A temporary JPEG: upright, without metadata, within `longEdge` and never enlarged. */
  shrink(uri: string, longEdge: number): Promise<ResizedImage>;
}
