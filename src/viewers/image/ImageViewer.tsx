import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRightToLeft } from '../../lib/translation';
import { MemoryImage } from '../../platform/image';
import type { PixelSize } from '../../platform/image-types';
import type { IconName } from '../../ui/Icon';
import { RoundButton } from '../parts/RoundButton';
import { useKeys } from '../parts/use-keys';
import { Waiting } from '../parts/Waiting';
import type { ViewerProps } from '../types';
import { useChrome } from '../use-chrome';
import { useLoaded } from '../use-loaded';
import { Chequer } from './Chequer';
import { isDrawing, loadPicture, trueSize, undecodableError } from './picture';
import { ZoomStage, type StageControls } from './ZoomStage';

export default function ImageViewer({ document, frame, neighbours }: ViewerProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const stage = useRef<StageControls>(null);
  const [undecodable, setUndecodable] = useState(false);
  const [size, setSize] = useState<PixelSize | null>(null);
  const [faded, setFaded] = useState(false);
  const picture = useLoaded(
    frame,
    useCallback(() => loadPicture(document, undecodable), [document, undecodable]),
  );
  const { previous, next } = neighbours;
  const [left, right] = useRightToLeft() ? [next, previous] : [previous, next];

  useKeys(picture ? {} : { ArrowLeft: left, ArrowRight: right });
  useChrome(frame, {
    overlay: true,
    faded,
    status: size ? `${size.width} × ${size.height}` : undefined,
  });

  const step = (icon: IconName, label: string, onPress: (() => void) | null) =>
    (previous || next) && <RoundButton {...{ icon, label, onPress }} disabled={!onPress} />;

  return (
    <View testID="viewer-image" style={styles.fill}>
      {picture && (
        <ZoomStage
          ref={stage}
          picture={size}
          drawing={isDrawing(document.mimeType)}
          onTap={() => setFaded(!faded)}
          left={left}
          right={right}
        >
          {picture.mimeType !== 'image/jpeg' && <Chequer />}
          <MemoryImage
            bytes={picture.bytes}
            mimeType={picture.mimeType}
            label={document.name}
            fit="contain"
            style={styles.fill}
            onLoad={(decoded) => setSize((known) => known ?? trueSize(decoded, picture.stated))}
            onError={() =>
              picture.isRendition ? frame.fail(undecodableError()) : setUndecodable(true)
            }
          />
        </ZoomStage>
      )}
      {!size && <Waiting />}
      {size && !faded && (
        <View style={[styles.buttons, { bottom: bottom + 16 }]}>
          {step('chevron-back', t('image.previous'), previous)}
          <RoundButton
            icon="remove"
            label={t('image.zoomOut')}
            onPress={() => stage.current?.zoomOut()}
          />
          <RoundButton
            icon="add"
            label={t('image.zoomIn')}
            onPress={() => stage.current?.zoomIn()}
          />
          {step('chevron-forward', t('image.next'), next)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttons: { position: 'absolute', alignSelf: 'center', flexDirection: 'row', gap: 12 },
});
