import type { Context } from '../context';
import type { RepositoryRow } from '../db/schema';
import { seal, unseal } from '../secrets';
import type { Connection } from './sources/connect';

type Addressed = Pick<RepositoryRow, 'id' | 'baseUrl' | 'needsVpn' | 'username'>;

/** A password opens only for the server and the account that it was typed for. */
export const passwordPurpose = ({ id, baseUrl, needsVpn, username }: Addressed) =>
  JSON.stringify(['repository', id, baseUrl, needsVpn, username]);

export const sealPassword = (context: Context, repository: Addressed, password: string) =>
  password === '' ? null : seal(context, passwordPurpose(repository), password);

export function connectionOf(
  context: Context,
  repository: Addressed & Pick<RepositoryRow, 'orgId' | 'sealedPassword'>,
): Connection {
  const { orgId, baseUrl, needsVpn, username, sealedPassword: sealed } = repository;
  const password = sealed ? unseal(context, passwordPurpose(repository), sealed) : '';
  return { orgId, baseUrl: baseUrl!, needsVpn: needsVpn === 1, username: username ?? '', password };
}
