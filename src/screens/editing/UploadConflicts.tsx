import { useState } from 'react';
import { useUnsentUploads } from '../../state/uploads';
import { useWorkspace } from '../../state/workspace';
import { showFailure } from '../../ui/toasts';
import { ConflictDialog } from './ConflictDialog';

/** A replacement may meet its conflict long after it was queued, wherever the user then is. */
export function UploadConflicts() {
  const conflicts = useUnsentUploads().filter(({ inConflict }) => inConflict);
  const { uploads } = useWorkspace();
  const [putOff, setPutOff] = useState<string[]>([]);
  // One that has left the list, as Retry makes it do, is asked about again when it returns.
  const stillThere = putOff.filter((id) => conflicts.some((each) => each.id === id));
  if (stillThere.length < putOff.length) setPutOff(stillThere);
  const upload = conflicts.find(({ id }) => !putOff.includes(id));
  if (!upload) return null;
  return (
    <ConflictDialog
      name={upload.name}
      onChoose={(choice) => uploads.retry(upload.id, choice).catch(showFailure)}
      onClose={() => setPutOff([...putOff, upload.id])}
    />
  );
}
