import {
  connectionReport,
  connectionTest,
  managedRepository,
  newRepository,
  repositoryList,
  repositoryPatch,
  sourceCheck,
  sourceReport,
} from '../../contract/repositories';
import type { Context } from '../context';
import { write } from '../db/transactions';
import { idParams, noContent, type Api } from '../http/api';
import { checkSources } from './check';
import {
  addRepository,
  changeRepository,
  managedRepositories,
  presentRepository,
  removeRepository,
  testConnection,
} from './manage';
import { startScanning } from './mirror/scan';
import { stopSources } from './node-state';

const config = { admits: 'admin' } as const;

export function repositoryRoutes(api: Api, context: Context) {
  const scanning = startScanning(context, (error) => api.log.error(error));
  api.addHook('onClose', () => {
    scanning.stop();
    return stopSources(context);
  });

  api.get(
    '/admin/repositories',
    { config, schema: { summary: 'List the repositories', response: { 200: repositoryList } } },
    async ({ caller }) => {
      const rows = managedRepositories(context.db, caller.user.orgId).orderBy('sortKey');
      return { repositories: (await rows.execute()).map(presentRepository) };
    },
  );

  api.post(
    '/admin/repositories',
    {
      config,
      schema: {
        summary: 'Add a repository',
        body: newRepository,
        response: { 201: managedRepository },
      },
    },
    async ({ caller: { user }, body }, reply) => {
      const added = await write(context, user.orgId, (change) =>
        addRepository(context, change, user, body),
      );
      scanning.look();
      return reply.code(201).send(added);
    },
  );

  api.patch(
    '/admin/repositories/:id',
    {
      config,
      schema: {
        summary: "Change a repository's name or connection",
        params: idParams,
        body: repositoryPatch,
        response: { 200: managedRepository },
      },
    },
    async ({ caller: { user }, params, body }) => {
      const changed = await write(context, user.orgId, (change) =>
        changeRepository(context, change, user, params.id, body),
      );
      scanning.look();
      return changed;
    },
  );

  api.delete(
    '/admin/repositories/:id',
    {
      config,
      schema: {
        summary: 'Remove a repository, deleting nothing at its source',
        params: idParams,
        response: noContent,
      },
    },
    async ({ caller: { user }, params }, reply) => {
      await write(context, user.orgId, (change) => removeRepository(change, user, params.id));
      scanning.look();
      return reply.code(204).send();
    },
  );

  api.post(
    '/admin/repositories/test',
    {
      config,
      schema: {
        summary: 'Try a connection to a source',
        body: connectionTest,
        response: { 200: connectionReport },
      },
    },
    ({ caller, body }) => testConnection(context, caller.user.orgId, body),
  );

  api.post(
    '/sources/check',
    {
      schema: {
        summary: 'Compare folders and files of internal repositories with their source',
        body: sourceCheck,
        response: { 200: sourceReport },
      },
    },
    ({ caller, body }) => checkSources(context, caller, body),
  );
}
