import { useMemo, useReducer, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SatchelError } from '../../contract/errors';
import type { FileView } from '../../contract/model';
import type { OpenFile } from '../container/types';
import { useOpenFile } from '../state/viewing/use-open-file';
import { useActions } from '../state/workspace';
import { palettes } from '../ui/palettes';
import { PaletteContext } from '../ui/theme';
import { DocumentLayer } from './frame/DocumentLayer';
import { storedDocument } from './frame/documents';
import { FailurePage } from './frame/FailurePage';
import { neighboursOf } from './frame/neighbours';
import { useFileMenu } from './frame/use-file-menu';
import { ViewerHeader } from './frame/ViewerHeader';
import { ViewerNotice } from './frame/ViewerNotice';
import { useOutOfPatience } from './parts/use-patience';
import { Waiting } from './parts/Waiting';

interface Props {
  fileId: string;
  /** An earlier version to show. */
  versionId?: string;
  /** What lies under the document. */
  tools(file: FileView): ReactNode;
  onShowCurrent(): void;
  /** The list that the file was opened from, in its order. */
  siblings: FileView[];
  onShowFile(id: string): void;
  onClose(): void;
}

type Attempt = Props & { onReopen(): void };

function Unopened(
  props: Pick<Attempt, 'onClose' | 'onReopen'> & {
    name?: string;
    failure: { error: unknown } | null;
  },
) {
  if (!useOutOfPatience() && !props.failure) return null;
  return (
    <>
      <ViewerHeader name={props.name ?? ''} onBack={props.onClose} />
      <View style={styles.fill}>
        {props.failure ? <FailurePage {...props.failure} onRetry={props.onReopen} /> : <Waiting />}
      </View>
    </>
  );
}

function Opened({
  file,
  opened,
  siblings,
  onShowFile,
  ...props
}: Attempt & { file: FileView; opened: OpenFile }) {
  const { t } = useTranslation();
  const allowed = useActions(file);
  const fileMenu = useFileMenu(file, allowed);
  const document = useMemo(() => storedDocument(opened), [opened]);
  const neighbours = useMemo(
    () => neighboursOf(file, siblings, onShowFile),
    [file, siblings, onShowFile],
  );
  if (!allowed.view) {
    return (
      <Unopened {...props} name={file.name} failure={{ error: new SatchelError('not_found') }} />
    );
  }
  const number = opened.file.version;
  const footer = (
    <>
      {file.version > number && (
        <ViewerNotice
          text={props.versionId ? t('versions.earlier', { number }) : t('viewer.newVersion')}
          action={t('common.open')}
          onPress={props.onShowCurrent}
        />
      )}
      {props.tools(file)}
    </>
  );
  return (
    <View style={styles.fill}>
      <DocumentLayer
        opened={opened}
        document={document}
        name={file.name}
        allowed={allowed}
        neighbours={neighbours}
        fileMenu={fileMenu}
        footer={footer}
        onLeave={props.onClose}
        onReopen={props.onReopen}
      />
    </View>
  );
}

function Opening(props: Attempt) {
  const { file, opened, failure } = useOpenFile(props.fileId, props.versionId);
  if (file && opened) return <Opened {...props} file={file} opened={opened} />;
  const { name } = file ?? props.siblings.find(({ id }) => id === props.fileId) ?? {};
  return <Unopened {...props} name={name} failure={failure} />;
}

/** The Viewer: it fills its parent, whether that is the screen or a column. */
export function ViewerPane(props: Props) {
  const [attempt, reopen] = useReducer((count: number) => count + 1, 0);
  const { left, right } = useSafeAreaInsets();
  return (
    <PaletteContext value={palettes.viewer}>
      <View
        id="viewer-pane"
        testID="viewer"
        style={[styles.pane, { paddingHorizontal: Math.max(left, right) }]}
      >
        <Opening key={`${props.fileId} ${attempt}`} {...props} onReopen={reopen} />
      </View>
    </PaletteContext>
  );
}

const darkScrollBars = Platform.OS === 'web' ? { colorScheme: 'dark' } : {};

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: palettes.viewer.page, ...darkScrollBars },
  fill: { flex: 1 },
});
