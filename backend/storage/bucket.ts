import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import pLimit from 'p-limit';
import { shorterThanRecorded } from './blob-store';
import { parseStoreUrl } from './store-url';

/** No object is large, so a request that takes longer has met a store that hangs. */
const inTime = () => ({ abortSignal: AbortSignal.timeout(60_000) });

export function connectStore(url: string) {
  // The SDK is pinned to a release that runs on Node 20, and the notice would break the JSON log.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  const { bucket: Bucket, prefix, ...connection } = parseStoreUrl(url);
  const client = new S3Client({
    ...connection,
    forcePathStyle: true,
    defaultsMode: 'standard',
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  return { client, Bucket, prefix };
}

export type Bucket = Awaited<ReturnType<typeof openBucket>>;

/** The few calls of the S3 API that every compatible store has. */
export async function openBucket(url: string) {
  const { client, Bucket, prefix } = connectStore(url);
  await client.send(new HeadBucketCommand({ Bucket }), inTime()).catch((cause) => {
    const causes: Record<number, string> = {
      403: 'it refuses the access key',
      404: `it has no bucket "${Bucket}"`,
    };
    const reason = causes[cause.$metadata?.httpStatusCode] ?? (cause.message || cause.code);
    throw new Error(`The object store cannot be used: ${reason}`, { cause });
  });

  return {
    async put(name: string, Body: Buffer): Promise<void> {
      await client.send(new PutObjectCommand({ Bucket, Key: prefix + name, Body }), inTime());
    },

    async read(name: string, start: number, length: number): Promise<Uint8Array> {
      const Range = `bytes=${start}-${start + length - 1}`;
      const get = new GetObjectCommand({ Bucket, Key: prefix + name, Range });
      const bytes = await (await client.send(get, inTime())).Body?.transformToByteArray();
      if (bytes?.length !== length) throw shorterThanRecorded();
      return bytes;
    },

    async *keysUnder(folder: string): AsyncIterable<string[]> {
      const listing = { Bucket, Prefix: prefix + folder };
      for await (const page of paginateListObjectsV2({ client }, listing, inTime())) {
        yield page.Contents?.flatMap(({ Key }) => Key?.slice(prefix.length) ?? []) ?? [];
      }
    },

    async remove(names: string[]): Promise<void> {
      await pLimit(8).map(names, (name) =>
        client.send(new DeleteObjectCommand({ Bucket, Key: prefix + name }), inTime()),
      );
    },
  };
}
