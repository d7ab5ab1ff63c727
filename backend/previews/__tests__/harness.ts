import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { after, before } from 'node:test';
import type { PageTexts } from '../../../contract/parts';
import { startBackend, type Backend, type BackendOptions, type Client } from '../../testing';
import { eventually } from '../../testing/eventually';

/** The processes whose command line holds all of these. */
export function processesWith(...texts: string[]): number[] {
  const lines = execFileSync('ps', ['-Aww', '-o', 'pid=,args=']).toString().split('\n');
  return lines.filter((line) => texts.every((text) => line.includes(text))).map(parseFloat);
}

/** Asks until the answer is not 202. */
export const fetchPart = (
  client: Pick<Client, 'send'>,
  fileId: string,
  part: string,
  headers = {},
) =>
  eventually(async () => {
    const reply = await client.send('GET', `/files/${fileId}/${part}`, undefined, headers);
    return reply.statusCode !== 202 && reply;
  }) as Promise<Awaited<ReturnType<Client['send']>>>;

async function start(env: Record<string, string>, options: BackendOptions) {
  Object.assign(process.env, env);
  const backend = await startBackend(options);
  for (const name of Object.keys(env)) delete process.env[name];
  return { backend, ...(await backend.addOrganisation()) };
}

/** A backend for the tests of the enclosing suite, and short ways to use it as a member. */
export function previewBackend(env: Record<string, string> = {}, options: BackendOptions = {}) {
  const upload = async (name: string, bytes: Uint8Array | string) =>
    (await it.member.upload(it.member.homeFolderId, name, bytes)).id;

  async function part(fileId: string, name: string) {
    const reply = await fetchPart(it.member, fileId, name);
    assert.equal(reply.statusCode, 200, reply.body.slice(0, 200));
    return { bytes: reply.rawPayload, type: reply.headers['content-type'] };
  }

  async function refusal(fileId: string, name: string) {
    const reply = await fetchPart(it.member, fileId, name);
    assert.equal(reply.statusCode, 422, `${name} was not refused`);
    return reply.json().code;
  }

  const json = async (fileId: string, name: string) =>
    JSON.parse(String((await part(fileId, name)).bytes));
  const pages = async (fileId: string, prefix = '') =>
    ((await json(fileId, `${prefix}text`)) as PageTexts).pages;

  const helpers = { upload, part, refusal, json, pages };
  const it = helpers as typeof helpers & Awaited<ReturnType<typeof start>> & { backend: Backend };
  before(async () => void Object.assign(it, await start(env, options)));
  after(() => it.backend.close());
  return it;
}
