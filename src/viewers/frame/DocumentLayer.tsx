import { memo, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { OpenFile } from '../../container/types';
import { screenGuard } from '../../platform/screen-guard';
import { usePosition } from '../../state/viewing/use-position';
import { Waiting } from '../parts/Waiting';
import { Watermark } from '../policy/Watermark';
import type { ViewerFrame, ViewerProps, ViewerTool } from '../types';
import { useLoaded } from '../use-loaded';
import { createChromeStore } from './chrome-store';
import { CrashBoundary } from './CrashBoundary';
import { DocumentFooter } from './DocumentFooter';
import { DocumentHeader } from './DocumentHeader';
import { entryDocument, type KeyedDocument } from './documents';
import { FailurePage } from './FailurePage';
import { loadViewer } from './viewer-table';

interface Props extends Pick<ViewerProps, 'allowed'> {
  opened: OpenFile;
  document: KeyedDocument;
  name: string;
  neighbours?: ViewerProps['neighbours'];
  fileMenu?: ViewerTool[];
  footer?: ReactNode;
  onLeave(): void;
  /** Opens the file afresh. Without it, Retry mounts the viewer again. */
  onReopen?(): void;
}

const alone = { previous: null, next: null };

function LoadedViewer(props: ViewerProps) {
  const { document, frame } = props;
  const viewer = useLoaded(
    frame,
    useCallback(() => loadViewer(document), [document]),
  );
  return viewer ? <viewer.default {...props} /> : <Waiting />;
}

/** Each sync renders the frame again, and `allowed` is then a new object. */
const ChosenViewer = memo(
  LoadedViewer,
  ({ allowed: before, ...last }, { allowed, ...next }) =>
    shallowEqual(before, allowed) && shallowEqual(last, next),
);

/** One document under its header, and over it the zip entry that the user opened, if any. */
export function DocumentLayer({ opened, document, allowed, ...props }: Props) {
  const layer = useRef<View>(null);
  const [chromeStore] = useState(createChromeStore);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const [entry, setEntry] = useState<KeyedDocument | null>(null);
  const position = usePosition(document.key);
  const frame = useMemo<ViewerFrame>(
    () => ({
      ...position,
      setChrome: chromeStore.set,
      fail: (error) => setFailure((first) => first ?? { error }),
      showEntry: (extracted) => setEntry(entryDocument(opened, extracted, document.depth + 1)),
    }),
    [position, chromeStore, opened, document],
  );
  const marked = !allowed.screenshot && !screenGuard.blocksScreenshots && !failure;

  return (
    <>
      <View
        ref={layer}
        aria-hidden={entry !== null}
        style={[StyleSheet.absoluteFill, entry && hidden]}
      >
        {!entry && (
          <DocumentHeader
            document={document}
            name={props.name}
            fromOfflineCopy={opened.fromOfflineCopy}
            allowed={allowed}
            chromeStore={chromeStore}
            layer={layer}
            fileMenu={props.fileMenu ?? []}
            failed={failure !== null}
            onLeave={props.onLeave}
          />
        )}
        <View style={styles.body}>
          {failure ? (
            <FailurePage {...failure} onRetry={props.onReopen ?? (() => setFailure(null))} />
          ) : (
            <CrashBoundary onCrash={frame.fail}>
              <ChosenViewer
                document={document}
                frame={frame}
                allowed={allowed}
                neighbours={props.neighbours ?? alone}
              />
            </CrashBoundary>
          )}
        </View>
        {!entry && <DocumentFooter chromeStore={chromeStore}>{props.footer}</DocumentFooter>}
        {marked && !entry && <Watermark />}
      </View>
      {entry && (
        <DocumentLayer
          opened={opened}
          document={entry}
          name={entry.name}
          allowed={allowed}
          onLeave={() => setEntry(null)}
        />
      )}
    </>
  );
}

// Still laid out, so that the archive keeps its place in the list.
const hidden = (
  Platform.OS === 'web' ? { visibility: 'hidden' } : { opacity: 0, pointerEvents: 'none' }
) as ViewStyle;

const styles = StyleSheet.create({ body: { flex: 1, overflow: 'hidden' } });
