import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { kindOf } from '../../../contract/file-kinds';
import { hasPageTexts, type PageTexts } from '../../../contract/parts';
import { PdfSurface } from '../../platform/pdf/PdfSurface';
import type { PdfControls } from '../../platform/pdf/types';
import { printsLockedPdfs } from '../../platform/print';
import { PasswordPrompt } from '../parts/PasswordPrompt';
import { Waiting } from '../parts/Waiting';
import { copyText } from '../policy/copy-text';
import { readJsonPart } from '../shown-part';
import type { ViewerProps, ViewerTool } from '../types';
import { useChrome } from '../use-chrome';
import { useClaimedKey } from '../parts/use-claimed-key';
import { useLoaded } from '../use-loaded';
import { FindBar } from './FindBar';
import { LinkDialog } from './LinkDialog';
import { OutlineSheet } from './OutlineSheet';
import { PageDialog } from './PageDialog';
import { usePdf } from './use-pdf';

/** PDFs, and what the backend turns into one: Office files and scans of several pages. */
export default function PdfViewer({ document, frame, allowed }: ViewerProps) {
  const { t } = useTranslation();
  const converted = kindOf(document.mimeType) !== 'pdf';
  const source = useLoaded(
    frame,
    useCallback(() => document.part(converted ? 'preview.pdf' : 'content'), [document, converted]),
  );
  const { pages, page, outline, password, change, ...pdf } = usePdf(frame);
  const [controls, setControls] = useState<PdfControls | null>(null);
  const [panel, setPanel] = useState<'page' | 'outline' | null>(null);
  const [finding, setFinding] = useState(false);
  const findField = useRef<TextInput>(null);
  const ready = source && controls && pages > 0;
  const prints = !password || printsLockedPdfs;
  const hasText = hasPageTexts(document.mimeType);

  function find(query: string) {
    change({ findings: null });
    controls?.find(query);
  }
  function startFinding() {
    setFinding(true);
    findField.current?.focus();
  }
  function stopFinding() {
    setFinding(false);
    find('');
  }
  useClaimedKey(
    ({ key, ctrlKey, metaKey }) => key === 'f' && (ctrlKey || metaKey),
    ready && hasText ? startFinding : undefined,
  );

  const { zoom, pageText } = controls ?? {};
  const menu: (ViewerTool | false | undefined)[] = [
    pages > 1 && {
      icon: 'return-down-forward-outline',
      label: t('viewer.pdf.goToPage'),
      onPress: () => setPanel('page'),
    },
    outline.length > 0 && {
      icon: 'list-outline',
      label: t('viewer.pdf.outline'),
      onPress: () => setPanel('outline'),
    },
    zoom && { icon: 'add', label: t('viewer.pdf.zoomIn'), onPress: () => zoom(1) },
    zoom && { icon: 'remove', label: t('viewer.pdf.zoomOut'), onPress: () => zoom(-1) },
    allowed.copy &&
      hasText &&
      pageText && {
        icon: 'copy-outline',
        label: t('viewer.pdf.copyPage'),
        onPress: () => copyText(pageText(page)),
      },
  ];
  useChrome(
    frame,
    ready
      ? {
          status: t('viewer.position', { current: page, total: pages }),
          buttons: hasText
            ? [{ icon: 'search', label: t('viewer.pdf.find'), onPress: startFinding }]
            : [],
          menu: menu.filter((tool) => !!tool),
          onBack: finding ? stopFinding : undefined,
          printable: prints ? async () => ({ kind: 'pdf', source, password }) : undefined,
        }
      : {},
  );

  if (!source) return <Waiting preparing={converted} />;
  if (pdf.locked) {
    return (
      <PasswordPrompt
        wrong={password !== undefined}
        onSubmit={(typed) => change({ password: typed, locked: false })}
      />
    );
  }
  const closePanel = () => setPanel(null);
  return (
    <>
      {finding && controls && (
        <FindBar
          ref={findField}
          findings={pdf.findings}
          onQuery={find}
          onStep={controls.findNext}
          onClose={stopFinding}
        />
      )}
      <View testID="viewer-pages" style={styles.pages}>
        <PdfSurface
          ref={setControls}
          source={source}
          password={password}
          startPage={page}
          selectable={allowed.copy}
          label={document.name}
          readPageTexts={async () => (await readJsonPart<PageTexts>(document, 'text')).pages}
          events={pdf.events}
        />
        {pages === 0 && <Waiting />}
      </View>
      {panel === 'page' && controls && (
        <PageDialog pages={pages} onGo={controls.goTo} onClose={closePanel} />
      )}
      {panel === 'outline' && <OutlineSheet outline={outline} onClose={closePanel} />}
      {pdf.link && <LinkDialog url={pdf.link} onClose={() => change({ link: null })} />}
    </>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
