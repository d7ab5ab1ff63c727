/** Reads `https://KEY:SECRET@HOST/BUCKET/PREFIX?region=REGION`. Prefix and region are optional. */
export function parseStoreUrl(text: string) {
  const { protocol, origin, username, password, pathname, searchParams } = new URL(text);
  const [bucket, ...folders] = pathname.split('/').filter(Boolean).map(decodeURIComponent);
  if (!/^https?:$/.test(protocol) || !username || !password || !bucket) {
    throw new Error('The address of the object store lacks a part.');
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

export function isStoreUrl(text: string): boolean {
  try {
    return Boolean(parseStoreUrl(text));
  } catch {
    return false;
  }
}
