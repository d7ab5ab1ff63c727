const bucketBytes = 4;

/** The first bytes of a sort key as a number. Buckets are in the same order as their keys. */
export function bucketOf(sortKey: string): number {
  return Buffer.concat([Buffer.from(sortKey)], bucketBytes).readUInt32BE();
}

/** The whole characters that every key in the bucket of `sortKey` starts with. */
export function bucketPrefix(sortKey: string): string {
  return sortKey.slice(0, new TextEncoder().encodeInto(sortKey, new Uint8Array(bucketBytes)).read);
}
