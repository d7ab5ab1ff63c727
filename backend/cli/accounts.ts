import { existsSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { SatchelError } from '../../contract/errors';
import { databaseFile, openContext, type Context } from '../context';
import { requireOrganisation } from '../directory/organisations';
import { cleanEmail } from '../directory/users';
import { createOrganisation, createRepository, createUser } from '../provision';
import { issueScriptToken } from '../sign-in/sessions';

async function inData(dataDir: string, work: (context: Context) => Promise<void>) {
  const context = await openContext({ dataDir });
  await work(context).finally(() => context.db.destroy());
}

/** A mistyped folder must not quietly become a new, empty installation. */
function existing(dataDir: string): string {
  if (existsSync(databaseFile(dataDir))) return dataDir;
  throw new SatchelError('not_found', `${dataDir} holds no Satchel data.`);
}

export function addOrganisation(code: string, name: string, { data }: { data: string }) {
  return inData(data, async (context) => {
    const created = await createOrganisation(context, { code, name });
    console.log(`Created ${created.name} with the code ${created.code}`);
  });
}

interface UserOptions {
  data: string;
  org: string;
  name?: string;
  admin?: boolean;
  passwordStdin?: boolean;
}

export function addUser(email: string, options: UserOptions) {
  return inData(existing(options.data), async (context) => {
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

export function printToken(email: string, { data, org }: { data: string; org?: string }) {
  return inData(existing(data), async (context) => {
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
