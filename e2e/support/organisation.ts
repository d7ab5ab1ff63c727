import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { digest, keepDraft } from '../../scripts/build/store';
import { cacheFolder } from '../../scripts/lib/paths';
import { built } from './builds';

export const roles = ['admin', 'editor', 'member'] as const;
export type Role = (typeof roles)[number];

export interface Account {
  email: string;
  password: string;
  /** From `satchel token`. */
  token: string;
}
export type Accounts = Record<Role, Account>;

export const testOrganisation = 'example';

export const satchelCommand = async () => path.join(await built('backend'), 'main.js');

/** Runs the `satchel` command on a data folder, and gives what it printed. */
export async function satchel(data: string, ...args: string[]): Promise<string> {
  const command = [await satchelCommand(), ...args, '--data', data];
  return (await promisify(execFile)(process.execPath, command)).stdout.trim();
}

export async function forEachRole(make: (role: Role) => Promise<Account>): Promise<Accounts> {
  return { admin: await make('admin'), editor: await make('editor'), member: await make('member') };
}

async function createOrganisation(data: string): Promise<Accounts> {
  await satchel(data, 'org', 'create', testOrganisation, 'Example Ltd');
  return forEachRole(async (role) => {
    const email = `${role}@example.test`;
    const details = ['--org', testOrganisation, '--name', `Test ${role}`];
    if (role === 'admin') details.push('--admin');
    const password = await satchel(data, 'user', 'add', email, ...details);
    return { email, password, token: await satchel(data, 'token', email) };
  });
}

/** Fills a data folder with an empty organisation, which is made once for each backend build. */
export async function copyOrganisation(data: string): Promise<Accounts> {
  const key = digest([await built('backend'), await readFile(__filename)]);
  const template = path.join(cacheFolder, 'test-data', key);
  if (!existsSync(template)) {
    await mkdir(path.dirname(template), { recursive: true });
    const draft = await mkdtemp(`${template}-`);
    const accounts = await createOrganisation(path.join(draft, 'data'));
    await writeFile(path.join(draft, 'accounts.json'), JSON.stringify(accounts));
    await keepDraft(draft, template);
  }
  await cp(path.join(template, 'data'), data, { recursive: true });
  return JSON.parse(await readFile(path.join(template, 'accounts.json'), 'utf8'));
}
