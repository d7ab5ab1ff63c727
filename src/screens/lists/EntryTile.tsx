import { StyleSheet, View } from 'react-native';
import { kindOf } from '../../../contract/file-kinds';
import type { FileView } from '../../../contract/model';
import { MemoryImage } from '../../platform/image';
import { isFile, type Entry } from '../../state/entries';
import { useThumbnail } from '../../state/thumbnails';
import { KindIcon } from '../../ui/KindIcon';
import { Tile, type Badge } from '../../ui/Tile';

export function EntryTile({ entry, badge }: { entry: Entry; badge?: Badge | null }) {
  if (!isFile(entry)) return <Tile icon="folder-outline" badge={badge} />;
  return (
    <Tile badge={badge}>
      <FileFace file={entry} />
    </Tile>
  );
}

function FileFace({ file }: { file: FileView }) {
  const kind = kindOf(file.mimeType);
  const thumbnail = useThumbnail(file);
  if (!thumbnail) return <KindIcon kind={kind} name={file.name} />;
  return (
    <>
      <MemoryImage key={file.id} {...thumbnail} fit="cover" style={StyleSheet.absoluteFill} />
      {kind !== 'image' && (
        // At this size one page looks like another, so the type stays on show.
        <View style={styles.corner}>
          <KindIcon kind={kind} name={file.name} size={22} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', start: 1, bottom: 3 } });
