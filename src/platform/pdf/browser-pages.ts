import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { PDFLinkService } from 'pdfjs-dist/web/pdf_viewer.mjs';
import { openPdf } from './browser-document';
import { dropFirstLook, showFirstLook } from './browser-first-look';
import { attachZoom } from './browser-zoom';
import { loadComponents, loadCore, pdfjsAsset } from './pdfjs';
import type { Findings, OutlineEntry, PdfControls, PdfSurfaceProps } from './types';

type Bookmarks = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>;

function flatten(bookmarks: Bookmarks | null, links: PDFLinkService, depth = 0): OutlineEntry[] {
  return (bookmarks ?? []).flatMap(({ title, dest, items }) => [
    { title, depth, open: () => void (dest && links.goToDestination(dest)) },
    ...flatten(items, links, depth + 1),
  ]);
}

/** Shows a PDF in `container` with pdf.js, which keeps only the pages near the view drawn. */
export async function showPages(
  container: HTMLDivElement,
  firstLook: HTMLCanvasElement,
  { source, password, startPage, events }: Omit<PdfSurfaceProps, 'ref'>,
  signal: AbortSignal,
): Promise<PdfControls> {
  const [core, components, pdf] = await Promise.all([
    loadCore(),
    loadComponents(),
    openPdf({ source, password, signal, onReadError: events.onError }),
    // Whatever goes wrong here goes wrong again in the viewer, which reports it.
    showFirstLook(firstLook, container.clientWidth, { source, password, startPage }, signal).catch(
      () => {},
    ),
  ]);
  signal.throwIfAborted();

  const eventBus = new components.EventBus();
  eventBus.on('pagerendered', () => dropFirstLook(firstLook), { once: true });
  const linkService = new components.PDFLinkService({
    eventBus,
    externalLinkTarget: components.LinkTarget.BLANK,
    ignoreDestinationZoom: true,
  });
  const options = {
    container,
    eventBus,
    linkService,
    findController: new components.PDFFindController({ eventBus, linkService }),
    // Form fields are drawn but take no input, since it could not be saved.
    annotationMode: core.AnnotationMode.ENABLE,
    annotationEditorMode: core.AnnotationEditorType.DISABLE,
    imageResourcesPath: pdfjsAsset('images/'),
    removePageBorders: true,
    abortSignal: signal,
  };
  const viewer = new components.PDFViewer(options);
  linkService.setViewer(viewer);
  linkService.setDocument(pdf);

  const laidOut = new Promise((resolve) => eventBus.on('pagesinit', resolve));
  viewer.setDocument(pdf);
  await Promise.race([laidOut, viewer.pagesPromise]);
  signal.throwIfAborted();
  // Null is how pdf.js is told to let go, though its types omit it. Before the layout, that would
  // replace the promise that hears of the closed document.
  signal.addEventListener('abort', () => viewer.setDocument(null as never));
  const zoom = attachZoom(core, viewer, signal);
  viewer.currentPageNumber = Math.min(startPage, pdf.numPages);
  // So that the keyboard scrolls, unless the user is busy in a list beside the Viewer.
  if (document.activeElement === document.body) container.focus({ preventScroll: true });
  events.onLoad(pdf.numPages);
  events.onPage(viewer.currentPageNumber);
  eventBus.on('pagechanging', () => events.onPage(viewer.currentPageNumber));

  // A damaged outline does not keep anyone from the pages.
  viewer.onePageRendered
    ?.then(() => pdf.getOutline())
    .then((bookmarks: Bookmarks) => events.onOutline(flatten(bookmarks, linkService)))
    .catch(() => {});

  for (const name of ['updatefindmatchescount', 'updatefindcontrolstate']) {
    eventBus.on(name, ({ state, matchesCount }: { state?: number; matchesCount: Findings }) => {
      const settled = matchesCount.total > 0 || state === components.FindState.NOT_FOUND;
      if (settled && state !== components.FindState.PENDING) events.onFindings(matchesCount);
    });
  }

  container.addEventListener(
    'click',
    (event) => {
      const link = (event.target as Element).closest<HTMLAnchorElement>('a[target=_blank]');
      if (!link) return;
      event.preventDefault();
      events.onLink(link.href);
    },
    { signal },
  );

  let query = '';
  const search = (how: object) => eventBus.dispatch('find', { query, highlightAll: true, ...how });
  return {
    goTo: (page) => void (viewer.currentPageNumber = page),
    find(typed) {
      query = typed;
      if (query) search({ type: '' });
      else eventBus.dispatch('findbarclose', {});
    },
    findNext: (step) => search({ type: 'again', findPrevious: step < 0 }),
    zoom,
  };
}
