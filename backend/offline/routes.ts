import { bundleRequest, planRequest, plans } from '../../contract/sync';
import type { Context } from '../context';
import { readAs, type Api, type Caller } from '../http/api';
import type { Demand } from '../previews/fair-queue';
import type { Previews } from '../previews/service';
import { planMeanwhile, readyForOffline } from '../repositories/offline';
import { within } from '../within';
import { readBundle } from './bundle';
import { keepableVersions, requireKeptVersions, type KeepableVersion } from './kept-versions';
import { planFile, type Planner } from './plan';

/** How long a plan waits when the device would have nothing to fetch meanwhile. */
const holdMs = 1000;

const demandOf = ({ user }: Caller): Demand => ({ userId: user.id, urgency: 'wanted' });

const hasSource = ({ file }: KeepableVersion) => file.row.sourceName !== null;

/** Files of internal repositories are first checked and fetched, but no other file waits for that. */
async function versionsToPlan(context: Context, caller: Caller, fileIds: string[]) {
  const load = () => readAs(context, caller, (access) => keepableVersions(access, fileIds));
  const versions = await load();
  const readying = versions
    .filter(hasSource)
    .map(({ file, ...version }) =>
      readyForOffline(context, { row: file.row, version }, file.view.repositoryId),
    );
  if (readying.length === 0 || readying.length < versions.length) return versions;
  await within(holdMs, Promise.all(readying));
  return load();
}

export function offlineRoutes(api: Api, context: Context, previews: Previews): void {
  api.post(
    '/offline/plan',
    {
      schema: {
        summary: 'All that viewing these files offline needs on this device',
        body: planRequest,
        response: { 200: plans },
      },
    },
    async ({ caller, body }) => {
      const versions = await versionsToPlan(context, caller, body.fileIds);
      const unready = versions.map(
        (version) => hasSource(version) && planMeanwhile(context, version),
      );
      const demand = demandOf(caller);
      const awaited: Parameters<Planner['onPending']>[] = [];
      const planner: Planner = {
        previews,
        demand,
        platform: caller.device.platform,
        onPending: (...pending) => awaited.push(pending),
      };
      const planAll = () => ({
        files: versions.map((version, at) => unready[at] || planFile(version, planner)),
      });
      const first = planAll();
      if (awaited.length === 0 || first.files.some(({ pending }) => !pending)) return first;
      await within(
        holdMs,
        Promise.all(awaited.map((pending) => previews.make(...pending, demand))),
      );
      return planAll();
    },
  );

  api.post(
    '/offline/bundle',
    { schema: { summary: 'The bytes of planned parts, end to end', body: bundleRequest } },
    async ({ caller, body }, reply) => {
      const versions = await readAs(context, caller, (access) =>
        requireKeptVersions(access, body.items),
      );
      const items = body.items.map(({ part }, at) => ({ part, version: versions[at]! }));
      const bytes = await readBundle(context, previews, demandOf(caller), items);
      return reply.type('application/octet-stream').send(bytes);
    },
  );
}
