import { comment, commentPage, newComment, pageQuery } from '../../contract/collaboration';
import type { Context } from '../context';
import { idParams, readAs, writeAs, type Api } from '../http/api';
import { addComment, readThread } from './thread';

export function commentRoutes(api: Api, context: Context) {
  api.get(
    '/files/:id/comments',
    {
      schema: {
        summary: "List a file's comments, newest first",
        params: idParams,
        querystring: pageQuery,
        response: { 200: commentPage },
      },
    },
    ({ caller, params, query }) =>
      readAs(context, caller, (access) => readThread(access, params.id, query)),
  );

  api.post(
    '/files/:id/comments',
    {
      schema: {
        summary: 'Comment on a file',
        params: idParams,
        body: newComment,
        response: { 201: comment },
      },
    },
    async ({ caller, params, body }, reply) => {
      const added = await writeAs(context, caller, (change, access) =>
        addComment(change, access, params.id, body),
      );
      return reply.code(201).send(added);
    },
  );
}
