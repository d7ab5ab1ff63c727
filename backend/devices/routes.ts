import { z } from 'zod';
import { compliance, deviceReport, platformName } from '../../contract/devices';
import { id, moment, policy } from '../../contract/model';
import { complianceReasons } from '../../contract/protocol';
import type { Context } from '../context';
import { flag, isoTimeOrNull } from '../db/schema';
import { write } from '../db/transactions';
import { idParams, noContent, type Api } from '../http/api';
import { unauthenticated } from '../sign-in/admission';
import { devicesOf, requestWipe, requireDevice, reviseDevice, setFlag } from './records';

const device = deviceReport.extend({
  ...compliance.omit({ deviceId: true }).shape,
  id,
  userId: id,
  email: z.string(),
  platform: platformName,
  lastReportAt: moment.nullable(),
  wipeRequestedAt: moment.nullable(),
  wipeConfirmedAt: moment.nullable(),
});

const verdict = z.object({
  compliance: z.enum(['compliant', 'noncompliant']),
  reason: z.string().trim().max(255).nullish(),
});

export function deviceRoutes(api: Api, context: Context) {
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
        const { platform: _platform, deviceUid: _deviceUid, rooted, ...identity } = body;
        const facts = { ...identity, rooted: flag(rooted), lastReportAt: change.now };
        return reviseDevice(change, await requireDevice(change, caller.device.id), facts);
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
      schema: { summary: 'Get the policy, even while locked', response: { 200: policy } },
    },
    async ({ caller }) => caller.policy,
  );

  api.get(
    '/admin/devices',
    {
      config: { admits: 'admin' },
      schema: {
        summary: "List the organisation's devices",
        response: { 200: z.object({ devices: z.array(device) }) },
      },
    },
    async ({ caller }) => {
      const rows = await devicesOf(context.db, caller.user.orgId)
        .select('email')
        .orderBy('email')
        .orderBy('createdAt')
        .execute();
      const devices = rows.map((row) => ({
        ...row,
        rooted: row.rooted === 1,
        lastReportAt: isoTimeOrNull(row.lastReportAt),
        wipeRequestedAt: isoTimeOrNull(row.wipeRequestedAt),
        wipeConfirmedAt: isoTimeOrNull(row.wipeConfirmedAt),
      }));
      return { devices };
    },
  );

  api.put(
    '/admin/devices/:id/compliance',
    {
      config: { admits: 'admin' },
      schema: {
        summary: 'Flag a device, or clear its flag',
        params: idParams,
        body: verdict,
        response: { 200: compliance },
      },
    },
    ({ caller, params, body }) =>
      write(context, caller.user.orgId, async (change) => {
        const flagged = body.compliance === 'noncompliant';
        const reason = flagged ? body.reason || complianceReasons.flagged : null;
        return setFlag(change, await requireDevice(change, params.id), reason);
      }),
  );

  api.post(
    '/admin/devices/:id/wipe',
    {
      config: { admits: 'admin' },
      schema: { summary: 'Wipe a device', params: idParams, response: noContent },
    },
    async ({ caller, params }, reply) => {
      await write(context, caller.user.orgId, async (change) =>
        requestWipe(change, await requireDevice(change, params.id)),
      );
      return reply.code(204).send();
    },
  );
}
