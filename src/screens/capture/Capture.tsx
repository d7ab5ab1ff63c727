import { useState } from 'react';
import { palettes } from '../../ui/palettes';
import { PaletteContext } from '../../ui/theme';
import { PlaceSheet } from '../tasks/PlaceSheet';
import { Camera } from './Camera';

/** The camera, and then the choice of a folder for what it took. */
export default function Capture({ onClose }: { onClose(): void }) {
  const [uploadId, setUploadId] = useState<string | null>(null);
  if (uploadId) return <PlaceSheet uploadId={uploadId} onClose={onClose} />;
  return (
    <PaletteContext value={palettes.viewer}>
      <Camera onSealed={setUploadId} onClose={onClose} />
    </PaletteContext>
  );
}
