import type { Organisation, User } from '../../contract/model';
import type { Context } from '../context';
import type { PolicySettings } from '../directory/policy';
import type { Api } from '../http/api';
import { createOrganisation, createRepository, createUser } from '../provision';
import { issueScriptToken } from '../sign-in/sessions';
import { clientOf } from './client';

/** Makes organisations and users, whose clients call `app`. */
export function provisioner(context: Context, app: Api) {
  /** A user, their credentials, and a client that holds a script token of theirs. */
  async function addUser(organisation: Organisation, name: string, role?: User['role']) {
    const { id: orgId, code: org } = organisation;
    const email = `${name}@${org}.example`;
    const { user, password } = await createUser(context, { orgId, email, displayName: name, role });
    const token = await issueScriptToken(context, user);
    return { ...user, org, password, token, ...clientOf(app, token) };
  }

  /** An organisation with three users. Only `admin` has a grant on the `company` folder. */
  async function addOrganisation(code = 'acme', policy?: Partial<PolicySettings>) {
    const organisation = await createOrganisation(context, { code, name: code, policy });
    const [admin, editor, member] = await Promise.all([
      addUser(organisation, 'admin', 'admin'),
      addUser(organisation, 'editor'),
      addUser(organisation, 'member'),
    ]);
    const company = await createRepository(context, admin, 'Company');
    return { organisation, admin, editor, member, company };
  }

  return { addUser, addOrganisation };
}
