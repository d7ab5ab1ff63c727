import { z } from 'zod';
import {
  assignment,
  assignmentQuery,
  companyFolder,
  companyFolderQuery,
  deviceQuery,
  listQuery,
  next,
} from '../../contract/admin';
import { recordedAction } from '../../contract/admin-record';
import { listedDevice } from '../../contract/devices';
import { notFound } from '../access/refusals';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { findCompanyFolder, listAssignments, listCompanyFolders } from './company-folders';
import { listDevices } from './device-list';
import { listActions } from './record';

const config = { admits: 'admin' } as const;

export function adminListRoutes(api: Api, context: Context) {
  const { db } = context;

  api.get(
    '/admin/devices',
    {
      config,
      schema: {
        summary: "List the organisation's devices, by their user's address",
        querystring: deviceQuery,
        response: { 200: z.object({ devices: z.array(listedDevice), next }) },
      },
    },
    ({ caller, query }) => listDevices(db, caller.user.orgId, query),
  );

  api.get(
    '/admin/folders',
    {
      config,
      schema: {
        summary: "List a company folder's subfolders, with no need of a grant",
        querystring: companyFolderQuery,
        response: { 200: z.object({ folders: z.array(companyFolder), next }) },
      },
    },
    async ({ caller: { user }, query }) => {
      if (query.parentId) {
        const parent = await findCompanyFolder(db, user.orgId, query.parentId);
        if (!parent) throw notFound('company folder');
      }
      return listCompanyFolders(db, user.orgId, query);
    },
  );

  api.get(
    '/admin/assignments',
    {
      config,
      schema: {
        summary: 'List the grants on company folders',
        querystring: assignmentQuery,
        response: { 200: z.object({ assignments: z.array(assignment), next }) },
      },
    },
    ({ caller, query }) => listAssignments(db, caller.user.orgId, query),
  );

  api.get(
    '/admin/actions',
    {
      config,
      schema: {
        summary: "List administrators' recorded actions, newest first",
        querystring: listQuery,
        response: { 200: z.object({ actions: z.array(recordedAction), next }) },
      },
    },
    ({ caller, query }) => listActions(db, caller.user.orgId, query),
  );
}
