import { activityPage, pageQuery } from '../../contract/collaboration';
import type { Context } from '../context';
import { write } from '../db/transactions';
import { noContent, type Api } from '../http/api';
import { readFeed } from './feed';
import { markMentionsSeen } from './mentions';

export function activityRoutes(api: Api, context: Context) {
  api.get(
    '/activity',
    {
      schema: {
        summary: 'List what has happened to the files that the user may see, newest first',
        querystring: pageQuery,
        response: { 200: activityPage },
      },
    },
    ({ caller, query }) => readFeed(context, caller, query),
  );

  api.post(
    '/activity/seen',
    { schema: { summary: "Mark the user's mentions as seen", response: noContent } },
    async ({ caller: { user } }, reply) => {
      await write(context, user.orgId, (change) => markMentionsSeen(change, user.id));
      return reply.code(204).send();
    },
  );
}
