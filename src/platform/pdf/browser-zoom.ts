import type { PDFViewer } from 'pdfjs-dist/web/pdf_viewer.mjs';
import { fittedScale } from './page-fit';
import type { PdfCore } from './pdfjs';

/** Pages stretch during a gesture, and are drawn sharp this long after it. */
const drawingDelay = 300;
const zoomKeys: Record<string, number> = { '+': 1, '=': 1, '-': -1, '0': 0 };

/** Fits pages to the width until the user zooms by pinch, wheel, keys or the returned function. */
export function attachZoom(core: PdfCore, viewer: PDFViewer, signal: AbortSignal) {
  const { container } = viewer;
  let fitted = true;

  function fit() {
    const page = viewer.getPageView(viewer.currentPageNumber - 1);
    if (!page || container.clientWidth === 0) return;
    viewer.currentScale = fittedScale(container.clientWidth, page.width / page.scale);
    fitted = true;
  }

  function scaleBy(scaleFactor: number, [x = 0, y = 0]: number[]) {
    fitted = false;
    // pdf.js measures the origin from the container's offset parent.
    const { left, top } = container.getBoundingClientRect();
    viewer.updateScale({ scaleFactor, origin: [x - left, y - top], drawingDelay });
  }

  function step(steps: number) {
    if (steps === 0) return fit();
    fitted = false;
    viewer.updateScale({ steps: steps * 2 });
  }

  new core.TouchManager({
    container,
    signal,
    onPinching: (origin: number[], before: number, after: number) =>
      scaleBy(after / before, origin),
  });
  container.addEventListener(
    'wheel',
    (event) => {
      // A trackpad's pinch arrives as a wheel with Ctrl.
      if (!event.ctrlKey && !event.metaKey) return;
      event.preventDefault();
      const turn = Math.max(-25, Math.min(25, event.deltaY));
      scaleBy(Math.exp(-turn / 100), [event.clientX, event.clientY]);
    },
    { signal, passive: false },
  );
  container.addEventListener(
    'keydown',
    (event) => {
      const steps = zoomKeys[event.key];
      if (steps === undefined || !(event.ctrlKey || event.metaKey)) return;
      event.preventDefault();
      step(steps);
    },
    { signal },
  );
  const resizes = new ResizeObserver(() => (fitted ? fit() : viewer.update()));
  resizes.observe(container);
  signal.addEventListener('abort', () => resizes.disconnect());

  fit();
  return step;
}
