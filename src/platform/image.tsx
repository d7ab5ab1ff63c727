import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fromByteArray } from 'react-native-quick-base64';
import type { MemoryImageProps } from './image-types';

/** Shows an image that never reaches the disk, nor a cache that would outlive a lock. */
export function MemoryImage(props: MemoryImageProps) {
  const { bytes, mimeType, style, fit, label, onLoad, onError } = props;
  const source = useMemo(
    () => ({ uri: `data:${mimeType};base64,${fromByteArray(bytes)}` }),
    [bytes, mimeType],
  );
  return (
    <View style={[styles.clip, style]}>
      <Image
        source={source}
        style={StyleSheet.absoluteFill}
        contentFit={fit}
        cachePolicy="none"
        // Otherwise iOS decodes every pixel before it scales them down.
        enforceEarlyResizing
        accessible={label !== undefined}
        accessibilityLabel={label}
        onLoad={({ source: { width, height } }) => onLoad?.({ width, height })}
        onError={() => onError?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
