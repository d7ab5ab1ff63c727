// expo-image. ffmpeg really decodes what it is given, and turns it upright as a phone does.
import type { ImageLoadEventData, ImageProps } from 'expo-image';
import { execFile } from 'node:child_process';
import { createElement, useEffect, useEffectEvent } from 'react';
import { View, type ViewProps } from 'react-native';

export function Image({ onLoad, onError, ...props }: ImageProps & { source: { uri: string } }) {
  const { uri } = props.source;
  if (props.cachePolicy !== 'none') throw new Error('expo-image would keep this in a cache.');
  const onDecoded = useEffectEvent((pixmap: string) => {
    const [, width, height] = /^P5\n(\d+) (\d+)/.exec(pixmap)?.map(Number) ?? [];
    if (width) onLoad?.({ source: { width, height } } as ImageLoadEventData);
    else onError?.({ error: 'Cannot decode the image.' });
  });
  const watched = Boolean(onLoad);
  useEffect(() => {
    if (!watched) return;
    const args = '-v error -i - -frames:v 1 -f image2pipe -c:v pgm -'.split(' ');
    const options = { encoding: 'latin1', maxBuffer: Infinity } as const;
    const decoding = execFile('ffmpeg', args, options, (_error, pixmap) => {
      if (!decoding.killed) onDecoded(pixmap);
    });
    decoding.stdin?.on('error', () => {}).end(Buffer.from(uri.split(',')[1] ?? '', 'base64'));
    return () => void decoding.kill();
  }, [uri, watched]);
  return createElement(View, props as ViewProps);
}
