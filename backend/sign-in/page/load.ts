import type { AuthorizeQuery } from '../../../contract/sign-in';
import type { Context } from '../../context';
import { requireOrganisation } from '../../directory/organisations';
import { findProvider } from '../provider/records';
import { requireRedirect } from '../redirects';

/** What the page shows for a request. It never waits for the provider, which may be down. */
export async function loadPage(
  { db }: Context,
  query: AuthorizeQuery,
  publicUrl: URL | undefined,
  host: string,
) {
  requireRedirect(query.redirect_uri, publicUrl, host);
  const { id: orgId, name: organisationName } = await requireOrganisation(db, query.org);
  return { orgId, query, organisationName, provider: await findProvider(db, orgId) };
}
