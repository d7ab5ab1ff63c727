import { deletedItems, listingQuery, openedFiles, overview } from '../../contract/browsing';
import type { Context } from '../context';
import { idParams, noContent, readAs, writeAs, type Api } from '../http/api';
import { readDeleted } from './deleted';
import { markOpened, setFavourite } from './marks';
import { readOverview } from './overview';

export function viewRoutes(api: Api, context: Context) {
  api.get(
    '/overview',
    { schema: { summary: 'Get the smart views and root folders', response: { 200: overview } } },
    ({ caller }) => readAs(context, caller, readOverview),
  );

  api.get(
    '/deleted',
    {
      schema: {
        summary: 'List what the user may restore',
        querystring: listingQuery.pick({ cursor: true }),
        response: { 200: deletedItems },
      },
    },
    ({ caller, query }) => readAs(context, caller, (access) => readDeleted(access, query.cursor)),
  );

  api.post(
    '/recent',
    { schema: { summary: 'Record opened files', body: openedFiles, response: noContent } },
    async ({ caller, body }, reply) => {
      await writeAs(context, caller, (change, access) => markOpened(change, access, body));
      return reply.code(204).send();
    },
  );

  for (const kind of ['file', 'folder'] as const) {
    for (const method of ['PUT', 'DELETE'] as const) {
      const favourite = method === 'PUT';
      api.route({
        method,
        url: `/${kind}s/:id/favourite`,
        schema: {
          summary: favourite ? `Add a ${kind} to favourites` : `Take a ${kind} out of favourites`,
          params: idParams,
          response: noContent,
        },
        async handler({ caller, params: { id } }, reply) {
          await writeAs(context, caller, (change, access) =>
            setFavourite(change, access, { kind, id }, favourite),
          );
          return reply.code(204).send();
        },
      });
    }
  }
}
