import type { Readable } from 'node:stream';
import { SaxesParser } from 'saxes';
import { segmentsOf } from './address';
import { MayPass, unreachable } from './failures';
import { sourceNameInUrl } from './names';
import type { Entry } from './source';

export const propertyQuery =
  '<?xml version="1.0" encoding="utf-8"?><propfind xmlns="DAV:"><prop>' +
  '<resourcetype/><getcontentlength/><getlastmodified/><getetag/></prop></propfind>';

export interface Described extends Entry {
  /** The number of segments in its address. */
  depth: number;
}

function describe(values: Record<string, string>): Described {
  const segments = segmentsOf((values.href ?? '').replace(/^https?:\/\/[^/]*/i, ''));
  const sizeBytes = Number(/^\d{1,15}$/.exec(values.getcontentlength ?? '') ?? 0);
  const modifiedAt = Date.parse(values.getlastmodified ?? '') || 0;
  // Apache calls a tag weak for the first second after a write.
  const etag = values.getetag?.replace(/^W\//, '') ?? '';
  return {
    sourceName: sourceNameInUrl(segments.at(-1) ?? ''),
    depth: segments.length,
    isFolder: 'collection' in values,
    sizeBytes,
    modifiedAt,
    stamp: `${sizeBytes} ${modifiedAt} ${etag}`,
  };
}

const brokenListing = () => new MayPass(unreachable('its listing is cut short or malformed'));

/** Reads a reply to PROPFIND as it arrives. One that is cut or malformed gives nothing at all. */
export async function readMultistatus(body: Readable): Promise<Described[]> {
  const found: Described[] = [];
  const parser = new SaxesParser({ position: false });
  let values: Record<string, string> = {};
  let text = '';
  let statuses: number[] = [];

  parser.on('opentag', () => (text = ''));
  parser.on('text', (piece) => (text += piece));
  parser.on('cdata', (piece) => (text += piece));
  parser.on('error', () => {
    throw brokenListing();
  });
  parser.on('closetag', ({ name }) => {
    const local = name.slice(name.indexOf(':') + 1);
    if (local === 'status') statuses.push(Number(/ (\d{3})/.exec(text)?.[1]));
    else if (local !== 'response') values[local] ||= text.trim();
    else {
      if (statuses.includes(200)) found.push(describe(values));
      // Leaving such an entry out would pass for its deletion.
      else if (statuses.some((status) => status >= 500))
        throw new MayPass(unreachable('it failed to list'));
      [values, statuses] = [{}, []];
    }
    text = '';
  });

  try {
    for await (const piece of body.setEncoding('utf8')) parser.write(piece);
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ECONNRESET' ? brokenListing() : error;
  }
  parser.close();
  return found;
}
