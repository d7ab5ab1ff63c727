// Makes requests from a route's own schemas: right in most parts, so that they reach the handler.
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { oddNumbers, oddTexts } from '../../../testing/malformed';
import { creationHeaders, tusHeaders } from '../../testing';

/** The server connects to what such a field holds, so it only ever names the test's own listener. */
const outward = /url$|issuer|host|endpoint|server/i;
const notText = [null, true, [], {}, [[]], [null], { length: 1 }, ...oddNumbers];
const oddHeaders = {
  range: ['bytes=0-1', 'bytes=-5', 'bytes=2-', 'bytes=0-0,2-3'],
  'if-range': ['"a"'],
  'if-none-match': ['W/"a", *'],
  'accept-encoding': ['gzip;q=0.5, br'],
  'accept-language': ['de-AT,de;q=0.9'],
  'content-type': ['application/json; charset=utf-16', 'text/plain', 'multipart/form-data'],
  cookie: ['satchel-refresh=a; b="c"'],
  host: ['localhost:80', '[::1]:1'],
  'x-forwarded-for': ['127.0.0.1'],
  'satchel-device-token': ['a'],
  'upload-offset': ['0'],
  'upload-length': ['4'],
  'upload-defer-length': ['1'],
  'upload-concat': ['final;a b'],
  'upload-checksum': ['sha1 YQ=='],
};

const schemas = new WeakMap();
function shapeOf(schema) {
  const options = { io: 'input', unrepresentable: 'any' } as const;
  if (!schemas.has(schema)) schemas.set(schema, z.toJSONSchema(schema, options));
  return schemas.get(schema);
}

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
const encoded = (value) => encodeURIComponent(asText(value).toWellFormed());
const formOf = (fields) =>
  Object.entries(fields ?? {})
    .flatMap(([name, value]) => [value].flat().map((one) => `${encoded(name)}=${encoded(one)}`))
    .join('&');

/** `known(name, route)` gives the real values that a field of that name could have. */
export function requestFor({ method, url, schema = {} }, chance, { known, listener }) {
  const { pick, below, oneIn, garble } = chance;
  const oddsOfDamage = pick([2, 4, 8, 30]);
  // Values at the same place in their lists belong together, as a file and its version do.
  const place = oneIn(2) ? 0 : below(60);

  function fitting(shape, name) {
    const real = known(name, url);
    const either = shape.anyOf ?? shape.oneOf;
    if (either) return fitting(pick(either), name);
    if ('const' in shape) return shape.const;
    if (shape.enum) return pick(shape.enum);
    const { minimum = 0, maximum = 100 } = shape;
    const some = (make) => Array.from({ length: pick([0, 1, 1, 2, 3]) }, make);
    switch (pick([shape.type].flat())) {
      case 'object': {
        const fields = Object.entries(shape.properties ?? {});
        const sent = fields.filter(([key]) =>
          shape.required?.includes(key) ? !oneIn(30) : oneIn(2),
        );
        const keys = shape.propertyNames ? some(() => pick([...known('key'), pick(oddTexts)])) : [];
        const all = [...sent, ...keys.map((key) => [key, shape.additionalProperties])];
        return Object.fromEntries(all.map(([key, inner]) => [key, valueOf(inner, key)]));
      }
      case 'array':
        return (
          shape.prefixItems?.map((item) => valueOf(item, name)) ??
          some(() => valueOf(shape.items, name))
        );
      case 'boolean':
        return oneIn(2);
      case 'integer':
      case 'number':
        return pick([1, 1, 2, minimum, maximum]);
      case 'null':
        return null;
    }
    if (outward.test(name)) return `${listener}/${oneIn(2) ? 'a' : pick(oddTexts)}`;
    if (real.length > 0) return oneIn(4) ? pick(real) : real[place % real.length];
    if (shape.format === 'uuid') return pick([randomUUID(), ...known('anyId')]);
    return shape.format === 'date-time'
      ? '2030-01-02T00:00:00Z'
      : pick([`word${below(99)}`, pick(oddTexts)]);
  }

  function valueOf(shape, name) {
    if (!oneIn(oddsOfDamage * (shape.properties ? 4 : 1))) return fitting(shape, name);
    if (outward.test(name) || oneIn(4)) return pick(notText);
    const right = fitting(shape, name);
    if (Array.isArray(right)) return Array(pick([2, 101, 1001])).fill(right[0] ?? null);
    if (typeof right === 'number') return pick(oddNumbers);
    if (typeof right !== 'string' || oneIn(2)) return pick([...oddTexts, ...known('anyId')]);
    if (name !== 'cursor') return garble(right);
    const fields = JSON.parse(`["name", "a", "a"]`);
    const decoded = Buffer.from(right, 'base64url').toString();
    Object.assign(fields, decoded.startsWith('["') ? JSON.parse(decoded) : {});
    fields[1 + below(2)] = pick([pick(oddTexts), pick(oddNumbers)]);
    return Buffer.from(JSON.stringify(fields)).toString('base64url');
  }

  const parameters = schema.params ? shapeOf(schema.params).properties : {};
  const path = url.replace(/:(\w+)|\*/g, (_, name) => {
    const shape = parameters[name] ?? { type: 'string' };
    return encoded(oneIn(3) ? valueOf(shape, name ?? '') : fitting(shape, name ?? ''));
  });
  const query = schema.querystring ? formOf(fitting(shapeOf(schema.querystring), '')) : '';
  const headers = {};
  let payload;
  if (schema.body) {
    const isForm = schema.consumes?.[0].includes('form');
    const body = valueOf(shapeOf(schema.body), '');
    headers['content-type'] = schema.consumes?.[0] ?? 'application/json';
    payload = isForm ? formOf(body) : JSON.stringify(body);
    if (oneIn(30)) payload = payload.slice(0, below(payload.length));
    if (oneIn(100)) payload = '['.repeat(100_000) + ']'.repeat(100_000);
  } else if (
    /^(POST|PUT|PATCH)$/.test(method) &&
    (/^\/files$|upload|derive/.test(url) || oneIn(5))
  ) {
    payload = chance.damage(pick(known('bytes')));
    headers['content-type'] = 'application/octet-stream';
  }
  if (url.startsWith('/uploads')) Object.assign(headers, tusHeaders, { 'upload-offset': '0' });
  if (schema.headers) {
    const names = pick([
      ['folderId', 'name', 'uploadId'],
      ['fileId', 'baseVersion', 'onConflict'],
    ]);
    const metadata = names.slice(0, 2 + below(2)).map((name) => [name, asText(valueOf({}, name))]);
    Object.assign(headers, creationHeaders(Object.fromEntries(metadata), payload.length));
  }
  for (let count = pick([0, 0, 1, 3]); count > 0; count--) {
    const name = oneIn(4) ? 'range' : pick([...Object.keys(oddHeaders), ...Object.keys(headers)]);
    const usual = pick(oddHeaders[name] ?? [headers[name]]);
    // Node's parser lets nothing else into a header.
    headers[name] = (oneIn(3) ? usual : garble(usual)).replace(/[^ -~\xa0-\xff]/g, '?') || '?';
  }
  return { method, url: query ? `${path}?${query}` : path, headers, payload };
}
