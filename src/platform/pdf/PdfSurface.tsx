import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import Pdf, { type PdfRef, type TableContent } from 'react-native-pdf';
import { SatchelError } from '../../../contract/errors';
import { handOver } from '../hand-over';
import { createPhoneControls } from './phone-controls';
import type { OutlineEntry, PdfSurfaceProps } from './types';

/** Outlasts the selection that a double tap makes and clears, yet ends before a menu can be used. */
const selectionGraceMs = 150;

function flatten(items: TableContent[], goTo: (page: number) => void, depth = 0): OutlineEntry[] {
  return items.flatMap(({ title, pageIdx, children }) => [
    // iOS sends the index as text.
    { title, depth, open: () => goTo(Number(pageIdx) + 1) },
    ...flatten(children ?? [], goTo, depth + 1),
  ]);
}

function useInFront(): boolean {
  const [inFront, setInFront] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const changes = AppState.addEventListener('change', (to) => setInFront(to !== 'background'));
    return () => changes.remove();
  }, []);
  return inFront;
}

export function PdfSurface({ ref, selectable, ...props }: PdfSurfaceProps) {
  // Any change to the native view's props would take it back to page 1.
  const [{ source, password, startPage, label, events, readPageTexts }] = useState(props);
  const pdf = useRef<PdfRef>(null);
  const page = useRef(startPage);
  const [shown, setShown] = useState<{ uri: string; view: number } | null>(null);
  /** Which `shown` has loaded and been sent to its page. */
  const placed = useRef(shown);
  const goTo = (to: number) => pdf.current?.setPage(to);
  useImperativeHandle(
    ref,
    () => createPhoneControls({ readPageTexts, events }, { page: () => page.current, goTo }),
    [readPageTexts, events],
  );

  // Android opens the path again on every redraw, so the file stays while the app is in front.
  const inFront = useInFront();
  useEffect(() => {
    if (!inFront) return;
    const wanted = new AbortController();
    const file = handOver(source, 'document.pdf', wanted.signal);
    file.then(
      ({ uri }) => wanted.signal.aborted || setShown({ uri, view: 0 }),
      (error: unknown) => wanted.signal.aborted || events.onError(error),
    );
    return () => {
      wanted.abort();
      setShown(null);
      file.then(({ release }) => release()).catch(() => {});
    };
  }, [source, events, inFront]);

  // On iOS `enableTextSelection` does not stop PDFKit from selecting, and nothing clears a
  // selection. A forbidden one is dropped by replacing the native view.
  const [selected, setSelected] = useState(false);
  useEffect(() => {
    if (!selected || selectable) return;
    const timer = setTimeout(() => {
      setShown((last) => last && { ...last, view: last.view + 1 });
      setSelected(false);
    }, selectionGraceMs);
    return () => clearTimeout(timer);
  }, [selected, selectable]);

  function arriveAt(to: number) {
    page.current = to;
    events.onPage(to);
  }

  // Not by the `page` prop, which iOS applies again at every resize unless it is 1.
  function returnToPage(pages: number) {
    placed.current = shown;
    arriveAt(Math.max(1, Math.min(page.current, pages)));
    if (page.current > 1) goTo(page.current);
  }

  if (!shown) return null;
  return (
    <Pdf
      key={shown.view}
      ref={pdf}
      {...{ accessibilityLabel: label }}
      style={styles.pages}
      source={{ uri: shown.uri }}
      password={password ?? ''}
      page={1}
      fitPolicy={0}
      maxScale={8}
      // iOS has it off unless it is asked for.
      enableDoubleTapZoom
      trustAllCerts={false}
      renderActivityIndicator={() => <></>}
      onTextSelectionChange={({ nativeEvent }) =>
        setSelected(nativeEvent.type === 'selectionChanged')
      }
      onLoadComplete={(pages, _path, _size, contents) => {
        if (placed.current !== shown) returnToPage(pages);
        events.onLoad(pages);
        events.onOutline(Array.isArray(contents) ? flatten(contents, goTo) : []);
      }}
      onPageChanged={(to) => placed.current === shown && arriveAt(to)}
      onPressLink={events.onLink}
      onError={({ message }) => {
        const locked = message.startsWith('Password required');
        events.onError(new SatchelError(locked ? 'file_password_protected' : 'file_damaged'));
      }}
    />
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: 'transparent' } });
