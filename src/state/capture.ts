import moment from 'moment';
import { useRef, useState } from 'react';
import { extensionOf } from '../../contract/names';
import { bytesPerMb } from '../../contract/protocol';
import { i18n } from '../lib/translation';
import { haptics } from '../platform/haptics';
import type { Shutter, ViewfinderProps } from '../platform/viewfinder-types';
import { useContainer } from './container';
import { useSubmission } from './loading';
import { useWorkspace } from './workspace';

/** A camera stops a little after the size that it is given, and then adds its index. */
const shareOfLimit = 0.95;

/** Takes photos and videos into the upload queue, where each waits for its folder. */
export function useCapture(onSealed: (uploadId: string) => void) {
  const container = useContainer();
  const workspace = useWorkspace();
  const shutter = useRef<Shutter>(null);
  const [recordingSince, setRecordingSince] = useState<number | null>(null);
  const { submit, ...submission } = useSubmission();

  function record(camera: Shutter) {
    setRecordingSince(Date.now());
    return camera
      .record(Math.floor(workspace.policy().maxUploadMb * bytesPerMb * shareOfLimit))
      .finally(() => setRecordingSince(null));
  }

  async function takeAndSeal(camera: Shutter, mode: ViewfinderProps['mode']) {
    const stamp = moment().format('YYYY-MM-DD HH.mm.ss');
    const file = await (mode === 'photo' ? camera.photograph() : record(camera));
    const name = `${i18n.t(`capture.modes.${mode}`)} ${stamp}.${extensionOf(file.name)}`;
    onSealed(await workspace.uploads.hold({ ...file, name }));
    haptics.confirmed();
  }

  function capture(mode: ViewfinderProps['mode']) {
    const camera = shutter.current;
    // A call that ends a recording must not lock the container before the video is sealed.
    if (camera) void submit(() => container.whileAway(() => takeAndSeal(camera, mode)));
  }

  return { shutter, capture, stop: () => shutter.current?.stop(), recordingSince, ...submission };
}
