import type { StyleProp, ViewStyle } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface MemoryImageProps {
  bytes: Uint8Array;
  mimeType: string;
  /** Must give the image its size. */
  style?: StyleProp<ViewStyle>;
  fit: 'cover' | 'contain';
  /** Without it the image is decoration to a screen reader. */
  label?: string;
  /** Upright. A phone may report the smaller size that it decoded. */
  onLoad?(size: PixelSize): void;
  onError?(): void;
}
