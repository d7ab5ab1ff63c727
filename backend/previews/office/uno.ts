// The part of LibreOffice's API that a conversion uses.
import { OfficeException, type Connection } from './urp-connection';
import { wire, type AnyValue, type Properties } from './urp-values';

/** Each method's interface and its position there, counting inherited methods. */
const methods = {
  createInstance: ['lang.XMultiServiceFactory', 3],
  registerContentProvider: ['ucb.XContentProviderManager', 3],
  loadComponentFromURL: ['frame.XComponentLoader', 3],
  storeToURL: ['frame.XStorable', 8],
  close: ['util.XCloseable', 5],
  setPropertyValue: ['beans.XPropertySet', 4],
  getPropertyValue: ['beans.XPropertySet', 5],
  getByName: ['container.XNameAccess', 5],
  getCount: ['container.XIndexAccess', 5],
  getByIndex: ['container.XIndexAccess', 6],
  getStyleFamilies: ['style.XStyleFamiliesSupplier', 3],
  getSheets: ['sheet.XSpreadsheetDocument', 3],
  createCursor: ['sheet.XSpreadsheet', 7],
  gotoEndOfUsedArea: ['sheet.XUsedAreaCursor', 4],
  setPrintAreas: ['sheet.XPrintAreas', 4],
  queryVisibleCells: ['sheet.XCellRangesQuery', 3],
  getColumns: ['table.XColumnRowRange', 3],
  getRows: ['table.XColumnRowRange', 4],
  getIsMerged: ['util.XMergeable', 4],
  createSearchDescriptor: ['util.XSearchable', 3],
  findAll: ['util.XSearchable', 4],
  setSearchString: ['util.XSearchDescriptor', 11],
} as const;
type Method = keyof typeof methods;

export class UnoObject {
  private readonly interfaces = new Set<string>();

  constructor(
    private readonly connection: Connection,
    private readonly id: string,
  ) {}

  /** An interface can be called only once it has been asked for. */
  async has(type: string): Promise<boolean> {
    if (this.interfaces.has(type)) return true;
    const asked = [wire.interfaceType(type)];
    const reply = await this.connection.call(this.id, 'uno.XInterface', 0, asked);
    if (reply.any() !== null) this.interfaces.add(type);
    return this.interfaces.has(type);
  }

  async call(method: Method, ...args: Buffer[]) {
    const [type, position] = methods[method];
    if (!(await this.has(type))) throw new OfficeException(`The object is no ${type}.`);
    return this.connection.call(this.id, type, position, args);
  }

  /** Calls a method that may give an object. Those of containers wrap it in an `any`. */
  async childIfAny(method: Method, ...args: Buffer[]): Promise<UnoObject | null> {
    const reply = await this.call(method, ...args);
    const id = method.startsWith('getBy') ? reply.any() : reply.object();
    return typeof id === 'string' ? new UnoObject(this.connection, id) : null;
  }

  async child(method: Method, ...args: Buffer[]): Promise<UnoObject> {
    const child = await this.childIfAny(method, ...args);
    if (!child) throw new OfficeException(`${method} gave nothing.`);
    return child;
  }

  /** This object as an argument. */
  reference = () => wire.id(this.id);

  async get(name: string) {
    return (await this.call('getPropertyValue', wire.string(name))).any();
  }

  async set(values: Record<string, AnyValue>) {
    for (const [name, value] of Object.entries(values)) {
      await this.call('setPropertyValue', wire.string(name), wire.any(value));
    }
  }
}

export async function service(connection: Connection, name: string): Promise<UnoObject> {
  const manager = await connection.call('StarOffice.ServiceManager', 'uno.XInterface', 0, [
    wire.interfaceType('uno.XInterface'),
  ]);
  return new UnoObject(connection, String(manager.any())).child(
    'createInstance',
    wire.string(`com.sun.star.${name}`),
  );
}

/** LibreOffice refused to open a document. */
export class Unreadable extends Error {}

export async function loadDocument(connection: Connection, url: string, options: Properties) {
  const desktop = await service(connection, 'frame.Desktop');
  const inNewFrame = [wire.string('_blank'), wire.long(0)];
  return desktop
    .child('loadComponentFromURL', wire.string(url), ...inNewFrame, wire.properties(options))
    .catch((error: unknown) => {
      throw error instanceof OfficeException ? new Unreadable(error.message) : error;
    });
}
