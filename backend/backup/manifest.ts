import { z } from 'zod';

/** The entries come in this order: these two, then `tables/NAME/N.json.gz`, then `blobs/KEY`. */
export const entryNames = { manifest: 'satchel-backup.json', secretKey: 'secret.key' };

export const manifestFields = z.object({
  createdAt: z.iso.datetime(),
  migrations: z.array(z.string()),
  /** Tells whether a secret key is the one that sealed the stored credentials. */
  keyMark: z.string(),
});
export type Manifest = z.infer<typeof manifestFields>;

/** Blobs up to this size are moved several at a time, since waiting is most of their cost. */
export const smallBlobs = { bytes: 1024 * 1024, atOnce: 16 };
