// Values on the wire of the UNO Remote Protocol, which LibreOffice speaks on a socket.
import { Crash } from '../processes/warm-pool';

const typeClass = {
  void: 0,
  boolean: 2,
  short: 4,
  long: 6,
  string: 12,
  struct: 17,
  exception: 19,
  sequence: 20,
  interface: 22,
};
const namedTypesFrom = 15;
const hasName = 0x80;
const uncached = Buffer.of(0xff, 0xff);

const qualified = (name: string) => `com.sun.star.${name}`;

function integer(value: number, bytes: number) {
  const buffer = Buffer.alloc(bytes);
  buffer.writeIntBE(value, 0, bytes);
  return buffer;
}

const count = (value: number) =>
  value < 0xff ? Buffer.of(value) : Buffer.concat([Buffer.of(0xff), integer(value, 4)]);
const counted = (bytes: Buffer) => Buffer.concat([count(bytes.length), bytes]);
const string = (text: string) => counted(Buffer.from(text));
const namedType = (kind: number, name: string) =>
  Buffer.concat([Buffer.of(kind | hasName), uncached, string(name)]);

export type Properties = { [name: string]: AnyValue };
/** A number is a `long`. */
export type AnyValue = string | boolean | number | Short | Properties;

export class Short {
  constructor(readonly value: number) {}
}

function any(value: AnyValue): Buffer {
  const tagged = (kind: number, bytes: Buffer) => Buffer.concat([Buffer.of(kind), bytes]);
  if (typeof value === 'string') return tagged(typeClass.string, string(value));
  if (typeof value === 'boolean') return tagged(typeClass.boolean, Buffer.of(Number(value)));
  if (typeof value === 'number') return tagged(typeClass.long, integer(value, 4));
  if (value instanceof Short) return tagged(typeClass.short, integer(value.value, 2));
  const type = namedType(typeClass.sequence, `[]${qualified('beans.PropertyValue')}`);
  return Buffer.concat([type, properties(value)]);
}

function properties(values: Properties): Buffer {
  const unused = integer(0, 4);
  const items = Object.entries(values).map(([name, value]) =>
    Buffer.concat([string(name), unused, any(value), unused]),
  );
  return Buffer.concat([count(items.length), ...items]);
}

/** Nothing is written through the protocol's caches, which are optional for a sender. */
export const wire = {
  any,
  properties,
  string,
  boolean: (value: boolean) => Buffer.of(Number(value)),
  long: (value: number) => integer(value, 4),
  emptySequence: count(0),
  interfaceType: (name: string) => namedType(typeClass.interface, qualified(name)),
  /** An object's or a thread's id. The empty one is the null object. */
  id: (id: Buffer | string) => Buffer.concat([counted(Buffer.from(id)), uncached]),
};

export type Reader = ReturnType<ReturnType<typeof createReaders>>;

/** Makes a reader for each message of one connection. They share the sender's caches. */
export function createReaders() {
  const typeNames = new Map<number, string>();
  const objectIds = new Map<number, Buffer>();
  const threadIds = new Map<number, Buffer>();

  return (message: Buffer) => {
    let at = 0;
    function take(length: number) {
      if (length >= 0 && at + length <= message.length) return message.subarray(at, (at += length));
      throw new Crash('LibreOffice sent a message that is cut short.');
    }
    const byte = () => take(1).readUInt8();
    const short = () => take(2).readInt16BE();
    const long = () => take(4).readInt32BE();
    function bytes() {
      const length = byte();
      return take(length < 0xff ? length : long());
    }
    const string = () => bytes().toString();

    function id(cache: Map<number, Buffer>) {
      const [sent, slot] = [bytes(), short()];
      if (sent.length > 0 && slot !== -1) cache.set(slot, sent);
      return sent.length > 0 ? sent : (cache.get(slot) ?? null);
    }
    const object = () => id(objectIds)?.toString() ?? null;

    function type() {
      const flags = byte();
      const kind = flags & ~hasName;
      if (kind < namedTypesFrom) return { kind, name: '' };
      const slot = short();
      if (flags & hasName) typeNames.set(slot, string());
      return { kind, name: typeNames.get(slot) ?? '' };
    }

    /** Objects come as their ids, and an `awt.Size` as its width. */
    function any(): string | number | boolean | null {
      const { kind, name } = type();
      if (kind === typeClass.void) return null;
      if (kind === typeClass.boolean) return byte() !== 0;
      if (kind === typeClass.long) return long();
      if (kind === typeClass.string) return string();
      if (kind === typeClass.interface) return object();
      if (name === qualified('awt.Size')) return long();
      if (kind !== typeClass.exception) throw new Crash(`Cannot read UNO type ${kind} ${name}.`);
      const text = `${name}: ${string()}`;
      object();
      return text;
    }

    return { byte, short, long, type, object, any, thread: () => id(threadIds) };
  };
}
