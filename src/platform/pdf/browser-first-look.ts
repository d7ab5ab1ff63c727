import { expose, transfer, wrap } from 'comlink';
import type { DrawPage, View } from './first-look-worker';
import { spareWorker } from './spare-worker';
import type { PdfSurfaceProps } from './types';

type File = Pick<PdfSurfaceProps, 'source' | 'password' | 'startPage'>;

/** A page that takes longer is left to the viewer, which shows its progress. */
const patienceMs = 1500;

export const painters = spareWorker(
  // Metro recognises this exact form, and makes the worker a bundle of its own.
  async () => new Worker(new URL('./first-look-worker', window.location.href)),
);

async function paint({ source, password }: File, view: View, signal: AbortSignal) {
  const worker = await painters.take(signal);
  const { port1, port2: reads } = new MessageChannel();
  expose(async (offset: number, length: number) => {
    const bytes = await source.read(offset, length);
    return transfer(bytes, [bytes.buffer]);
  }, port1);
  return new Promise<ImageBitmap | null>((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', reject);
    worker.onerror = reject;
    setTimeout(reject, patienceMs);
    const file = transfer({ size: source.size, reads, password }, [reads]);
    wrap<DrawPage>(worker)(file, view).then(resolve, reject);
  }).finally(() => {
    worker.terminate();
    port1.close();
  });
}

/**
 * Shows one page where the viewer will put it. Laying out every page first would take as long
 * again, and longer for a long document.
 */
export async function showFirstLook(
  canvas: HTMLCanvasElement,
  width: number,
  file: File,
  signal: AbortSignal,
): Promise<void> {
  const view = { page: file.startPage, width, height: innerHeight, pixelRatio: devicePixelRatio };
  const picture = await paint(file, view, signal);
  if (!picture) return;
  const shownWidth = picture.width / view.pixelRatio;
  Object.assign(canvas.style, { width: `${shownWidth}px`, left: `${(width - shownWidth) / 2}px` });
  Object.assign(canvas, { width: picture.width, height: picture.height, hidden: false });
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(picture);
  // Lets it reach the screen before the layout begins. Frames never come in a hidden tab.
  if (!document.hidden) await new Promise((next) => requestAnimationFrame(() => setTimeout(next)));
}

export function dropFirstLook(canvas: HTMLCanvasElement): void {
  canvas.hidden = true;
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(null);
}
