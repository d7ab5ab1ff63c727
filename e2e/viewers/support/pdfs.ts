// PDFs with features that the demo's samples lack.
import { PDFDocument, PDFHexString, PDFName, PDFString, degrees } from '@cantoo/pdf-lib';
import iconv from 'iconv-lite';
import { samplePdf } from '../../../backend/demo/samples';

/** Page N is headed "Chapter N", and says `words` and then whatever `extra` gives for it. */
export function chapters(count: number, words: string, extra: Record<number, string> = {}) {
  const sections = Array.from({ length: count }, (_, index) => ({
    heading: `Chapter ${index + 1}`,
    paragraphs: [words, extra[index + 1] ?? ''],
  }));
  return samplePdf('Manual', sections);
}

/** Page 1 is covered by a web link above and a link to page 3 below. It also carries a script. */
export async function linkedPdf(url: string) {
  const pdf = await PDFDocument.load(await chapters(4, 'Links'));
  const { context } = pdf;
  const link = (Rect: number[], target: object) =>
    context.register(context.obj({ Type: 'Annot', Subtype: 'Link', Rect, ...target }));
  const links = [
    link([50, 500, 500, 600], { A: { S: 'URI', URI: PDFString.of(url) } }),
    link([50, 300, 500, 400], { Dest: [pdf.getPage(2).ref, 'Fit'] }),
  ];
  pdf.getPage(0).node.set(PDFName.of('Annots'), context.obj(links));
  pdf.addJavaScript('greeting', 'app.alert("ran")');
  return pdf.save();
}

/** One page turned on its side, in a Japanese font that is named but not embedded. */
export async function turnedJapanesePdf(text: string) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const page = pdf.addPage([400, 600]);
  page.setRotation(degrees(90));
  const BaseFont = 'HeiseiMin-W3';
  const font = context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont,
    // Shift JIS codes, which only pdf.js's character maps can turn into letters.
    Encoding: '90ms-RKSJ-H',
    DescendantFonts: [
      {
        Type: 'Font',
        Subtype: 'CIDFontType0',
        BaseFont,
        CIDSystemInfo: {
          Registry: PDFString.of('Adobe'),
          Ordering: PDFString.of('Japan1'),
          Supplement: 2,
        },
        FontDescriptor: { Type: 'FontDescriptor', FontName: BaseFont, Flags: 6 },
      },
    ],
  });
  page.node.setFontDictionary(PDFName.of('F1'), context.register(font));
  const codes = PDFHexString.of(iconv.encode(text, 'Shift_JIS').toString('hex'));
  page.node.addContentStream(
    context.register(context.stream(`BT /F1 40 Tf 0 1 -1 0 200 60 Tm ${codes} Tj ET`)),
  );
  return pdf.save();
}

/**
 * As a scanner writes it: one flat list of pages, and each page's entry beside its picture, so
 * that the entries lie spread over the whole file. `noise` gives bytes that do not compress.
 */
export async function scannedPdf(pages: number, noise: (length: number) => Uint8Array) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const [Width, Height] = [860, 1216];
  for (let number = 1; number <= pages; number++) {
    const page = pdf.addPage();
    const picture = context.stream(noise(Width * Height), {
      ...{ Type: 'XObject', Subtype: 'Image', Width, Height },
      ...{ ColorSpace: 'DeviceGray', BitsPerComponent: 8 },
    });
    page.node.setXObject(PDFName.of('Scan'), context.register(picture));
    page.node.addContentStream(context.register(context.stream('595 0 0 842 0 0 cm /Scan Do')));
  }
  return pdf.save({ useObjectStreams: false });
}

/** A black page of which a soft mask lets only the lower left quarter through. */
export async function maskedPdf() {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const page = pdf.addPage([400, 400]);
  const mask = context.stream('1 g 0 0 200 200 re f', {
    ...{ Type: 'XObject', Subtype: 'Form', BBox: [0, 0, 400, 400] },
    Group: { S: 'Transparency', CS: 'DeviceGray' },
  });
  const SMask = { S: 'Luminosity', G: context.register(mask) };
  page.node.setExtGState(PDFName.of('Masked'), context.obj({ SMask }));
  page.node.addContentStream(context.register(context.stream('/Masked gs 0 0 400 400 re f')));
  return pdf.save();
}
