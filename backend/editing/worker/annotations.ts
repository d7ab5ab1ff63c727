// Marks as the annotations of ISO 32000, each with an appearance so that every reader draws it.
import { EncryptedPDFError, PDFDocument, PDFHexString, PDFName, PDFString } from '@cantoo/pdf-lib';
import type { PDFPage } from '@cantoo/pdf-lib';
import { readFile } from 'node:fs/promises';
import { markLooks } from '../../../contract/edit-kinds';
import type { EditableDocument, Mark, Point } from '../../../contract/editing';
import { SatchelError } from '../../../contract/errors';
import { damaged } from '../../previews/refusals';
import { isProtected } from '../refusals';
import type { EditJob, ReadJob } from './job';

const printable = 4;

async function openPdf(path: string) {
  try {
    const options = { updateMetadata: false, forIncrementalUpdate: true };
    const pdf = await PDFDocument.load(await readFile(path), options);
    return { pdf, frames: pdf.getPages().map(frameOf) };
  } catch (error) {
    const encrypted = error instanceof EncryptedPDFError || /is encrypted/.test(String(error));
    throw encrypted ? isProtected() : damaged('PDF', error);
  }
}

/** The page as a reader shows it: cropped and turned. */
function frameOf(page: PDFPage) {
  const boxes = [page.getMediaBox(), page.getCropBox()];
  const shared = (from: 'x' | 'y', size: 'width' | 'height') => {
    const edges = boxes.map((box) => [box[from], box[from] + box[size]]);
    const start = Math.max(...edges.map((pair) => Math.min(...pair)));
    return [start, Math.min(...edges.map((pair) => Math.max(...pair))) - start] as const;
  };
  const [[left, across], [bottom, up]] = [shared('x', 'width'), shared('y', 'height')];
  const turns = ((Math.trunc(page.getRotation().angle / 90) % 4) + 4) % 4;
  const [width, height] = turns % 2 ? [up, across] : [across, up];
  function place([x, y]: Point): Point {
    const unturned: Point[] = [
      [x, 1 - y],
      [y, x],
      [1 - x, y],
      [1 - y, 1 - x],
    ];
    const [u, v] = unturned[turns]!;
    return [left + u * across, bottom + v * up];
  }
  return { page, width, shape: width > 0 && height > 0 ? width / height : 1, place };
}

type Frame = ReturnType<typeof frameOf>;

/** Top left, top right, bottom left, bottom right: the order in which readers expect a quad. */
function cornersOf({ place }: Frame, [x1, y1]: Point, [x2, y2]: Point): Point[] {
  const [xs, ys] = [[x1, x2].sort((a, b) => a - b), [y1, y2].sort((a, b) => a - b)];
  return ys.flatMap((y) => xs.map((x) => place([x, y])));
}

const numbers = (values: readonly number[]) => values.map((value) => value.toFixed(3)).join(' ');
const line = (points: Point[]) =>
  points.map((point, index) => `${numbers(point)} ${index ? 'l' : 'm'}`).join('\n');
const filled = (rgb: readonly number[], [a, b, c, d]: Point[]) =>
  `${numbers(rgb)} rg ${line([a!, b!, d!, c!])} f`;

function shapeOf(mark: Mark, frame: Frame) {
  const { rgb } = markLooks[mark.kind];
  if (mark.kind === 'pen') {
    const width = markLooks.pen.width * frame.width;
    // A line needs two points, even to be a dot.
    const points = (mark.points[1] ? mark.points : [...mark.points, ...mark.points]).map(
      frame.place,
    );
    const entries = { Subtype: 'Ink', InkList: [points.flat()], BS: { W: width } };
    const drawing = `${numbers(rgb)} RG ${numbers([width])} w 1 J 1 j ${line(points)} S`;
    return { entries, points, margin: width, drawing };
  }
  if (mark.kind === 'highlight') {
    const points = cornersOf(frame, mark.from, mark.to);
    const entries = { Subtype: 'Highlight', QuadPoints: points.flat() };
    return { entries, points, margin: 0, drawing: `/Through gs ${filled(rgb, points)}` };
  }
  const [x, y] = mark.at;
  const [across, down] = [markLooks.note.side / 2, (markLooks.note.side * frame.shape) / 2];
  const points = cornersOf(frame, [x - across, y - down], [x + across, y + down]);
  const writing = [-0.4, 0, 0.4].map((row) =>
    line([-0.6, 0.6].map((end) => frame.place([x + end * across, y + row * down]))),
  );
  const entries = { Subtype: 'Text', Name: 'Note', Contents: PDFHexString.fromText(mark.text) };
  return { entries, points, margin: 0, drawing: `${filled(rgb, points)} ${writing.join(' ')} S` };
}

export async function readPdf({ input }: ReadJob): Promise<EditableDocument> {
  const { frames } = await openPdf(input);
  if (frames.length === 0) throw damaged('PDF');
  return { kind: 'pdf', shapes: frames.map(({ shape }) => shape) };
}

/** Appends to the file, so that all its earlier bytes stay as they are. */
export const annotatePdf = (job: EditJob) =>
  withMarks(job).catch((error: unknown) => {
    // The library reads an object only when it is used, so damage can show this late.
    throw error instanceof SatchelError ? error : damaged('PDF', error);
  });

async function withMarks({ input, edits, author, now }: EditJob): Promise<Uint8Array> {
  const { pdf, frames } = await openPdf(input);
  const { context } = pdf;
  for (const mark of edits.marks) {
    const frame = frames[mark.page - 1];
    if (!frame) throw new SatchelError('invalid_request', `The PDF has no page ${mark.page}.`);
    const { entries, points, margin, drawing } = shapeOf(mark, frame);
    const edge = (axis: 0 | 1, pick: typeof Math.min) =>
      points.reduce((best, point) => pick(best, point[axis]), points[0]![axis]);
    const box = [
      ...[edge(0, Math.min) - margin, edge(1, Math.min) - margin],
      ...[edge(0, Math.max) + margin, edge(1, Math.max) + margin],
    ];
    const appearance = context.flateStream(drawing, {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: box,
      Resources: { ExtGState: { Through: { BM: 'Multiply' } } },
    });
    const annotation = context.obj({
      Type: 'Annot',
      ...entries,
      Rect: box,
      P: frame.page.ref,
      F: printable,
      C: [...markLooks[mark.kind].rgb],
      T: PDFHexString.fromText(author),
      M: PDFString.fromDate(new Date(now)),
      AP: { N: context.register(appearance) },
    });
    const { node } = frame.page;
    const earlier = node.Annots()?.asArray() ?? [];
    node.set(PDFName.of('Annots'), context.obj([...earlier, context.register(annotation)]));
  }
  return pdf.save({ updateFieldAppearances: false });
}
