import { pathToFileURL } from 'node:url';
import { fitSheets } from './fit-sheets';
import type { OfficeInstance } from './instance';
import { loadDocument, type UnoObject } from './uno';
import { openConnection } from './urp-connection';
import { Short, wire, type Properties } from './urp-values';

const never = new Short(0);
const loadOptions = { Hidden: true, MacroExecutionMode: never, UpdateDocMode: never };
const pdfOptions = { ExportBookmarks: true, ExportFormFields: false, UseTaggedPDF: false };

async function withDocument(
  office: OfficeInstance,
  url: string,
  task: (document: UnoObject) => Promise<void>,
) {
  const connection = await openConnection(office.socketPath);
  try {
    const document = await loadDocument(connection, url, loadOptions);
    try {
      await task(document);
    } finally {
      await document.call('close', wire.boolean(true));
    }
  } finally {
    connection.close();
  }
}

async function store(document: UnoObject, path: string, options: Properties) {
  await document.call(
    'storeToURL',
    wire.string(pathToFileURL(path).href),
    wire.properties(options),
  );
}

async function programOf(document: UnoObject) {
  if (await document.has('sheet.XSpreadsheetDocument')) return 'calc';
  return (await document.has('presentation.XPresentationSupplier')) ? 'impress' : 'writer';
}

export function exportPdf(office: OfficeInstance, input: string, output: string): Promise<void> {
  return withDocument(office, pathToFileURL(input).href, async (document) => {
    const program = await programOf(document);
    if (program === 'calc') await fitSheets(document);
    await store(document, output, { FilterName: `${program}_pdf_Export`, FilterData: pdfOptions });
  });
}

const openXml = {
  writer: ['docx', 'MS Word 2007 XML'],
  calc: ['xlsx', 'Calc MS Excel 2007 XML'],
  impress: ['pptx', 'Impress MS PowerPoint 2007 XML'],
} as const;

export function exportOpenXml(office: OfficeInstance, input: string, output: string) {
  return withDocument(office, pathToFileURL(input).href, async (document) =>
    store(document, output, { FilterName: openXml[await programOf(document)][1] }),
  );
}

/** Converts a blank file of each kind, since LibreOffice loads its filters on first use. */
export async function rehearse(office: OfficeInstance): Promise<void> {
  for (const [program, [extension, FilterName]] of Object.entries(openXml)) {
    const path = `${office.folder}/blank.${extension}`;
    await withDocument(office, `private:factory/s${program}`, (blank) =>
      store(blank, path, { FilterName }),
    );
    await exportPdf(office, path, `${path}.pdf`);
  }
}
