import { compliance, devicePolicy, deviceReport } from '../../contract/devices';
import type { Context } from '../context';
import { flag } from '../db/schema';
import { write } from '../db/transactions';
import type { Api } from '../http/api';
import { unauthenticated } from '../sign-in/admission';
import { deviceAdminRoutes } from './admin-routes';
import { claimsOf } from './enrolment';
import { managementRoutes } from './management-routes';
import { mdmRoutes } from './mdm-routes';
import { requireDevice, reviseDevice } from './records';

export function deviceRoutes(api: Api, context: Context) {
  for (const routes of [deviceAdminRoutes, managementRoutes, mdmRoutes]) routes(api, context);

  api.post(
    '/devices/report',
    {
      config: { admits: 'device' },
      schema: {
        summary: "Report this device's identity",
        body: deviceReport,
        response: { 200: compliance },
      },
    },
    ({ caller, body }) =>
      write(context, caller.user.orgId, async (change) => {
        if (caller.superseded) throw unauthenticated();
        // The token says which device this is, whatever the report claims.
        const device = await requireDevice(change, caller.device.id);
        const session = change.db.selectFrom('sessions').where('id', '=', device.latestSessionId);
        const { state } = await session.select('state').executeTakeFirstOrThrow();
        // An ended session changes nothing. A locked app cannot know that, and needs its verdict.
        if (state !== 'live') return { ...device, deviceId: device.id };
        const { platform: _platform, deviceUid: _uid, enrolmentToken: _token, ...identity } = body;
        return reviseDevice(change, device, {
          ...identity,
          ...(await claimsOf(change, device, body)),
          rooted: flag(body.rooted),
          lastReportAt: change.now,
        });
      }),
  );

  api.get(
    '/devices/me/compliance',
    {
      config: { admits: 'device' },
      schema: { summary: "Get this device's compliance", response: { 200: compliance } },
    },
    async ({ caller }) => ({ ...caller.device, deviceId: caller.device.id }),
  );

  api.get(
    '/devices/me/policy',
    {
      config: { admits: 'device' },
      schema: { summary: 'Get the policy, even while locked', response: { 200: devicePolicy } },
    },
    async ({ caller: { policy, ended, superseded } }) =>
      ended && !superseded ? { ...policy, sessionEnded: true as const } : policy,
  );
}
