export const storeUrlForm = 'https://KEY:SECRET@HOST/BUCKET';

/** Reads `https://KEY:SECRET@HOST/BUCKET/PREFIX?region=REGION`. Prefix and region are optional. */
export function parseStoreUrl(text: string) {
  const { protocol, origin, username, password, pathname, searchParams } = new URL(text);
  const [bucket, ...folders] = pathname.split('/').filter(Boolean).map(decodeURIComponent);
  if (!/^https?:$/.test(protocol) || !username || !password || !bucket) {
    throw new Error(`Give ${storeUrlForm}.`);
  }
  return {
    endpoint: origin,
    region: searchParams.get('region') ?? 'us-east-1',
    credentials: {
      accessKeyId: decodeURIComponent(username),
      secretAccessKey: decodeURIComponent(password),
    },
    bucket,
    prefix: folders.map((folder) => `${folder}/`).join(''),
  };
}
