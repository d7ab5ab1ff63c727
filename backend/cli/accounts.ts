import { existsSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { SatchelError } from '../../contract/errors';
import { databaseFile, type Context } from '../context';
import { requireOrganisation } from '../directory/organisations';
import { cleanEmail } from '../directory/users';
import { markOf, replaceMark } from '../key-mark';
import { createOrganisation, createRepository, createUser } from '../provision';
import { issueScriptToken } from '../sign-in/sessions';
import { openData, type DataSettings, type Opening } from './settings';

export async function inData(settings: Opening, work: (context: Context) => Promise<void>) {
  const context = await openData(settings);
  await work(context).finally(() => context.db.destroy());
}

/** A mistyped folder must not quietly become a new, empty installation. */
export function existing(settings: DataSettings): DataSettings {
  if (settings.databaseUrl || existsSync(databaseFile(settings.data))) return settings;
  throw new SatchelError('not_found', `${settings.data} holds no Satchel data.`);
}

export function addOrganisation(code: string, name: string, settings: DataSettings) {
  return inData(settings, async (context) => {
    const created = await createOrganisation(context, { code, name });
    console.log(`Created ${created.name} with the code ${created.code}`);
  });
}

interface UserOptions extends DataSettings {
  org: string;
  name?: string;
  admin?: boolean;
  passwordStdin?: boolean;
}

export function addUser(email: string, options: UserOptions) {
  return inData(existing(options), async (context) => {
    const { id: orgId } = await requireOrganisation(context.db, options.org);
    const given = options.passwordStdin ? await text(process.stdin) : undefined;
    const { user, password } = await createUser(context, {
      orgId,
      email,
      displayName: options.name,
      role: options.admin ? 'admin' : 'member',
      password: given?.replace(/\r?\n$/, ''),
    });
    const company = context.db
      .selectFrom('repositories')
      .select('id')
      .where('orgId', '=', orgId)
      .where('personal', '=', 0);
    if (options.admin && !(await company.executeTakeFirst())) {
      await createRepository(context, user, 'Company');
    }
    if (given === undefined) console.log(password);
  });
}

export function printToken(email: string, { org, ...settings }: DataSettings & { org?: string }) {
  return inData(existing(settings), async (context) => {
    const orgId = org && (await requireOrganisation(context.db, org)).id;
    const accounts = await context.db
      .selectFrom('users')
      .select(['id', 'orgId'])
      .where('email', '=', cleanEmail(email))
      .execute();
    const [user, another] = accounts.filter((account) => !orgId || account.orgId === orgId);
    if (!user) throw new SatchelError('not_found', `${email} has no account.`);
    if (another) {
      throw new SatchelError('invalid_request', `${email} is in several organisations: add --org.`);
    }
    console.log(await issueScriptToken(context, user));
  });
}

export function resetKey(settings: DataSettings) {
  return inData({ ...existing(settings), anyKey: true }, async ({ db, secretKey }) => {
    await replaceMark(db, markOf(secretKey));
    console.log('The data now has this key. Enter the stored credentials again.');
  });
}
