import assert from 'node:assert/strict';
import { get } from 'node:http';
import { createInterface } from 'node:readline';
import { createFolder, grant } from '../provision';
import { startBackend } from '../testing';

/** A backend with its own clock, where the editor may edit `Company/Projects` and the member view it. */
export async function startCompany(test, options = {}) {
  const clock = { now: Date.parse('2030-01-01T00:00:00Z') };
  const backend = await startBackend({ now: () => clock.now, ...options });
  test.after(backend.close);
  const people = await backend.addOrganisation();
  const { admin, editor, member, company } = people;
  const folder = (parent, name) => createFolder(backend.context, admin, parent.id, name);
  const allow = (where, who, permission) => grant(backend.context, where, who.id, permission);
  const projects = await folder(company, 'Projects');
  await allow(projects, editor, 'edit');
  await allow(projects, member, 'view');
  return { ...backend, ...people, clock, projects, folder, allow };
}

export async function assertRefused(replying, status, code) {
  const reply = await replying;
  assert.deepEqual([reply.statusCode, reply.json().code], [status, code], reply.body);
  assert.match(reply.json().message, /\w+ \w+/);
}

export const namesOf = (items) => items.map(({ name }) => name);
export const idsOf = (items) => items.map(({ id }) => id);

/** Every row of every table, to show that a request changed nothing. */
export async function dumpDatabase({ db }, except = []) {
  const tables = await db.introspection.getTables();
  const dump = {};
  for (const { name } of tables) {
    if (!except.includes(name)) dump[name] = await db.selectFrom(name).selectAll().execute();
  }
  return dump;
}

export async function allPages(client, url, between = async () => {}) {
  const pages = [await client.get(url)];
  while (pages.at(-1).next) {
    await between();
    pages.push(await client.get(`${url}&cursor=${pages.at(-1).next}`));
  }
  return pages;
}

export function shareWith(owner, file, recipient, terms = {}) {
  const body = { recipientId: recipient.id, permission: 'view', allowDownload: true, ...terms };
  return owner.call('POST', `/files/${file.id}/shares`, body);
}

/** Opens the event stream, and gives the function that waits for its next event. */
export async function listenTo(origin, headers) {
  const reply = await new Promise((resolve) =>
    get(`${origin}/devices/me/events`, { headers }, resolve),
  );
  assert.equal(reply.headers['cache-control'], 'no-store');
  const reader = createInterface(reply).on('error', () => {});
  const lines = reader[Symbol.asyncIterator]();
  assert.equal((await lines.next()).value, ':');
  return async function next() {
    const { value } = await lines.next();
    return value === '' || value === ':' ? next() : value;
  };
}
