import { fromByteArray } from 'base64-js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MemoryImageProps } from './image-types';

/**
 * A data address, because Chromium may page a Blob to disk. In an `img` an SVG runs no script and
 * fetches nothing. The image takes no pointer events, so the browser offers no way to save it.
 */
export function MemoryImage(props: MemoryImageProps) {
  const { bytes, mimeType, style, fit, label = '', onLoad, onError } = props;
  const address = useMemo(
    () => `data:${mimeType};base64,${fromByteArray(bytes)}`,
    [bytes, mimeType],
  );
  return (
    <View style={[styles.clip, style]}>
      <img
        src={address}
        alt={label}
        draggable={false}
        decoding="async"
        style={{ ...filling, objectFit: fit }}
        onLoad={({ currentTarget: { naturalWidth, naturalHeight } }) =>
          onLoad?.({ width: naturalWidth, height: naturalHeight })
        }
        onError={() => onError?.()}
      />
    </View>
  );
}

const filling = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
  userSelect: 'none',
} as const;

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
