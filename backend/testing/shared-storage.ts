import { randomUUID } from 'node:crypto';

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new (await import('pg')).Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on that server, and an empty part of that bucket. */
export async function reserveStorage(serverUrl: string, bucketUrl: string) {
  const name = `satchel_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  return {
    databaseUrl: serverUrl.replace(/[^/]+$/, name),
    storeUrl: `${bucketUrl}/${name}`,
    secretKey: name,
    release: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
}

/** Undefined unless the tests are being run on PostgreSQL and an object store. */
export function storageOfThisRun() {
  const { SATCHEL_TEST_POSTGRES: serverUrl, SATCHEL_TEST_STORE: bucketUrl } = process.env;
  return serverUrl && bucketUrl ? reserveStorage(serverUrl, bucketUrl) : undefined;
}
