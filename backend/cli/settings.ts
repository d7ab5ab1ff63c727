import { isIP } from 'node:net';
import { join } from 'node:path';
import { z } from 'zod';
import { limits } from '../../contract/protocol';
import { openContext, type ContextOptions } from '../context';
import { setting, toggle, wholeNumber, type SettingsOf } from '../operations/settings';
import { isSafeAddress } from '../sign-in/redirects';
import { isStoreUrl } from '../storage/store-url';

const databaseUrl = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'Give postgres://USER:PASSWORD@HOST/DATABASE.');

const storeUrl = z
  .string()
  .refine(isStoreUrl, 'Give https://KEY:SECRET@HOST/BUCKET, with the secret percent-encoded.');

/** Where the data is. Every command that opens it takes these. */
export const dataSettings = {
  data: setting('dir', 'the folder that holds the database and the files', z.string().min(1)),
  databaseUrl: setting('url', 'PostgreSQL, for several servers', databaseUrl.optional()),
  storeUrl: setting('url', 'an S3-compatible bucket, for several servers', storeUrl.optional()),
  secretKey: setting(
    'secret',
    'what stored credentials are encrypted with; by default, secret.key in the data folder',
    z.string().min(32, 'Give 32 or more random characters.').optional(),
  ),
};
export type DataSettings = SettingsOf<typeof dataSettings>;

export type Opening = DataSettings & Pick<ContextOptions, 'anyKey'>;

export const openData = ({ data: dataDir, databaseUrl, storeUrl, secretKey, anyKey }: Opening) =>
  openContext({ dataDir, databaseUrl, storeUrl, secretKey, anyKey });

const origin = z
  .string()
  .transform((text) => URL.parse(text))
  .refine(
    (url): url is URL => url !== null && isSafeAddress(url) && url.href === `${url.origin}/`,
    'Give an https:// address with no path.',
  );

export const webOrigin = z
  .string()
  .transform((text) => URL.parse(text))
  .refine(
    (url): url is URL => /^https?:$/.test(url?.protocol ?? '') && url?.href === `${url?.origin}/`,
    'Give an http:// or https:// address with no path.',
  );

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxies = z
  .string()
  .refine(
    (text) => text.split(',').every((part) => addressOrRange.safeParse(part.trim()).success),
    'Give IP addresses or ranges such as 10.0.0.0/8, separated by commas.',
  );

const host = z.string().refine((text) => isIP(text) || text === 'localhost', 'Give an IP address.');
const file = z.string().optional();

export const serveSettings = {
  port: setting('number', 'the port; 0 takes a free one', wholeNumber(0, 65_535).default(8080)),
  host: setting('address', 'the address to listen on', host.default('127.0.0.1')),
  publicUrl: setting('url', 'where users reach the server, if not on loopback', origin.optional()),
  trustProxy: setting('addresses', 'proxies whose X-Forwarded-For is believed', proxies.optional()),
  nodeUrl: setting('url', 'where other nodes reach this one, for gateways', webOrigin.optional()),
  tlsCert: setting('file', 'the certificate chain in PEM, to serve HTTPS', file),
  tlsKey: setting('file', 'its private key in PEM', file),
  metricsToken: setting(
    'token',
    'the bearer token that opens /metrics',
    z
      .string()
      .regex(/^[!-~]{20,}$/, 'Give 20 or more characters, with no spaces.')
      .optional(),
  ),
  logLevel: setting(
    'level',
    'info logs every request, and is the default with a public URL; warn only trouble',
    z.enum(['info', 'warn'], 'Give info or warn.').optional(),
  ),
  shutdownSeconds: setting(
    'number',
    'how long running requests get to end',
    wholeNumber(0, 3600).default(20),
  ),
  soffice: setting('file', 'LibreOffice, if not on the PATH', file),
  rclone: setting('file', 'rclone, for SMB repositories, if not on the PATH', file),
  ffmpeg: setting('file', 'ffmpeg, with ffprobe beside it, if not on the PATH', file),
  officeSeconds: setting(
    'number',
    'how long one Office conversion may take',
    wholeNumber(1, 3600).default(limits.officeSeconds),
  ),
  previews: setting(
    'when',
    'ahead makes previews at upload; on-demand when they are asked for',
    z.enum(['ahead', 'on-demand'], 'Give ahead or on-demand.').default('ahead'),
  ),
  web: setting('dir', 'the built web app', z.string().default(join(__dirname, '../web'))),
  demo: toggle('create the demo organisation if it is absent, and print its passwords'),
};
export type ServeSettings = DataSettings & SettingsOf<typeof serveSettings>;
